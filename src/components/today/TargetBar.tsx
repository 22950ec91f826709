import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TargetStatus } from '../../domain/summary/targetStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';

type Props = { status: TargetStatus };

export function TargetBar({
  status: { countedMl, targetMl, flag },
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      <ProgressBar
        accessibilityLabel={undefined}
        fraction={countedMl ? countedMl / targetMl : 0}
        tone={flag ? 'danger' : 'primary'}
        style={styles.bar}
      />
      {flag && (
        <>
          <Icon
            name={flag === 'low' ? 'arrow-down' : 'arrow-up'}
            size={13}
            tone="danger"
          />
          <AppText variant="small" tone="danger">
            {t(`common.${flag}`)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { flex: 1, height: 5, marginVertical: 1 },
});
