import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { radii } from '../../constants/layout';
import type { IntakeOutputKind } from '../../domain/entities/category';
import type { TargetStatus } from '../../domain/summary/targetStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';

type Props = { kind: IntakeOutputKind; status: TargetStatus };

/** As tall as a caption, so that a target adds no height to its card. */
export function TargetChip({ kind, status }: Props): ReactElement {
  const { t, format } = useLocalization();
  const { tone } = CATEGORY_APPEARANCE[kind];
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <AppText variant="small" tone={tone}>
        {t(`today.targets.${kind === 'urine' ? 'min' : 'max'}`, {
          volume: format.volume(status.targetMl),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 4,
    borderRadius: radii.input,
  },
});
