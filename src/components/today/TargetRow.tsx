import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { radii, spacing } from '../../constants/layout';
import type { IntakeOutputKind } from '../../domain/entities/category';
import type { TargetStatus } from '../../domain/summary/targetStatus';
import { joinWithCommas } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressRow } from '../ProgressRow';

type Props = {
  kind: IntakeOutputKind;
  status: TargetStatus;
  /** Describes the volume that the target applies to, when it differs from the card's total. */
  countedVolumeText: string | null;
};

/** The day's progress towards a care-team target, for the footer of a `CategoryCard`. */
export function TargetRow({
  kind,
  status: { countedMl, targetMl, flag },
  countedVolumeText,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const { tone } = CATEGORY_APPEARANCE[kind];
  const backgroundColor = useTheme().tones[tone].surface;
  const flagText = flag && t(`common.${flag}`);
  const targetText = t(`today.targets.${kind === 'urine' ? 'min' : 'max'}`, {
    volume: format.volume(targetMl),
  });
  const accessibilityLabel = joinWithCommas([
    t(`common.categories.${kind}`),
    countedVolumeText,
    targetText,
    flagText,
  ]);

  return (
    <View accessible role="group" aria-label={accessibilityLabel}>
      <ProgressRow
        accessibilityLabel={undefined}
        fraction={countedMl ? countedMl / targetMl : 0}
        tone={flag ? 'danger' : tone}
      >
        {flag && (
          <View style={styles.flag}>
            <Icon
              name={flag === 'low' ? 'arrow-down' : 'arrow-up'}
              size={14}
              tone="danger"
            />
            <AppText variant="captionBold" tone="danger">
              {flagText}
            </AppText>
          </View>
        )}
        <View style={styles.volumes}>
          {countedVolumeText !== null && (
            <AppText variant="caption" tone="muted">
              {countedVolumeText}
            </AppText>
          )}
          <View style={[styles.chip, { backgroundColor }]}>
            <AppText variant="small" tone={tone}>
              {targetText}
            </AppText>
          </View>
        </View>
      </ProgressRow>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // One item, so that the volume and its target move below the bar together.
  volumes: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 4,
  },
  // As tall as a caption, which keeps the quick-add buttons on screen.
  chip: {
    maxWidth: '100%',
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
});
