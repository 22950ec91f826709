import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { spacing } from '../../constants/layout';
import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import {
  computeElapsedMin,
  getExpectedEnd,
} from '../../domain/nutrition/infusion';
import { toLocalDate } from '../../domain/time/localDate';
import { toClockTime } from '../../domain/time/wallClock';
import { joinDetails, joinWithCommas } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { CardButton } from '../today/CardButton';
import { CategoryCard } from '../today/CategoryCard';

type Props = { infusion: ActiveInfusion; onEdit(): void; onFinish(): void };

/** It is as tall as the due card that it replaces, so that the quick-add buttons stay on screen. */
export function RunningInfusionCard({
  infusion,
  onEdit,
  onFinish,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const now = useNow();
  const { type, product, prescribedMl, expectedDurationMin } = infusion;
  const elapsedMin = computeElapsedMin(infusion, now);
  const isOverdue =
    expectedDurationMin !== null && elapsedMin > expectedDurationMin;
  const tone = isOverdue ? 'amber' : CATEGORY_APPEARANCE[type].tone;

  function formatHeadline(): string {
    const expectedEnd = getExpectedEnd(infusion);
    if (expectedEnd === null) {
      const time = format.time(toClockTime(new Date(infusion.startAt)));
      return t('nutrition.timer.startedAt', { time });
    }
    const endDate = toLocalDate(expectedEnd);
    const time = joinWithCommas([
      endDate < toLocalDate(now) && format.shortDate(endDate),
      format.time(toClockTime(expectedEnd)),
    ]);
    return t(
      isOverdue ? 'nutrition.timer.dueToEnd' : 'nutrition.timer.endsAbout',
      { time },
    );
  }

  const durationText = isOverdue
    ? t('nutrition.timer.overdue', {
        duration: format.duration(elapsedMin - expectedDurationMin),
      })
    : t('nutrition.timer.elapsed', { duration: format.duration(elapsedMin) });

  return (
    <CategoryCard
      icon={CATEGORY_APPEARANCE[type].icon}
      tone={tone}
      isHighlighted
      caption={joinDetails([product, format.volume(prescribedMl)])}
      value={formatHeadline()}
      detail={
        <View style={styles.progress}>
          <AppText variant="caption" tone={isOverdue ? 'amber' : 'muted'}>
            {durationText}
          </AppText>
          {expectedDurationMin !== null && (
            <ProgressBar
              fraction={elapsedMin / expectedDurationMin}
              tone={tone}
              accessibilityLabel={undefined}
              style={styles.bar}
            />
          )}
        </View>
      }
      buttons={
        <CardButton
          tone="primary"
          isFilled
          label={t('nutrition.card.finish')}
          accessibilityLabel={t('nutrition.productAction', {
            action: t(`nutrition.timer.finish.${type}`),
            product,
          })}
          onPress={onFinish}
        />
      }
      onPress={onEdit}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingRight: 4,
  },
  bar: { flexGrow: 1, flexBasis: 48, marginVertical: 3 },
});
