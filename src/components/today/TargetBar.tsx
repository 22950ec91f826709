import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import type { TargetProps } from './TargetChip';

export function TargetBar({
  kind,
  status: { countedMl, targetMl, flag },
}: TargetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      <ProgressBar
        accessibilityLabel={t('today.targets.progress')}
        fraction={countedMl ? countedMl / targetMl : 0}
        tone={flag ? 'danger' : CATEGORY_APPEARANCE[kind].tone}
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
