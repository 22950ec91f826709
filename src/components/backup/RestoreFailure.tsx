import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { describeRestoreError } from '../../i18n/text/backupText';
import { isCorruptionError } from '../../storage/isCorruptionError';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';

type Props = { error: unknown };

export function RestoreFailure({ error }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { title, message } = describeRestoreError(error, localization);
  return (
    <View accessible role="alert" style={styles.container}>
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title={title}
        message={
          isCorruptionError(error) ? t('backup.quarantine.damaged') : message
        }
      >
        <AppText variant="bodyStrong" tone="primary" align="center">
          {t('backup.restore.unchanged')}
        </AppText>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
