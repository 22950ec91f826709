import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';

type Props = { title: string; message: string };

export function RestoreFailure({ title, message }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <View accessible role="alert" style={styles.container}>
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title={title}
        message={message}
      >
        <AppText variant="bodyStrong" tone="primary" align="center">
          {t('backup.restore.unchanged')}
        </AppText>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
