import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { TargetStatus } from '../../domain/summary/targetStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { TargetBar } from './TargetBar';
import { TargetChip } from './TargetChip';

type Props = { kind: 'urine' | 'stool'; status: TargetStatus };

/** Shows a urine or stool target on the nappy card, when its own card is hidden. */
export function NappyTargetRow({ kind, status }: Props): ReactElement {
  const { t, format } = useLocalization();
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="caption" tone="muted">
          {t(`today.targets.nappies.${kind}`)}
        </AppText>
        {status.countedMl !== null && (
          <AppText variant="captionStrong">
            {format.volume(status.countedMl)}
          </AppText>
        )}
        <TargetChip kind={kind} status={status} />
      </View>
      <TargetBar status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
