import { minutesInDay } from 'date-fns/constants';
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
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ProgressRow } from '../ProgressRow';
import { CategoryCard } from '../today/CategoryCard';
import { Touchable } from '../Touchable';

type Props = { infusion: ActiveInfusion; onEdit(): void; onFinish(): void };

export function RunningInfusionCard({
  infusion,
  onEdit,
  onFinish,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const now = useNow();
  const { type, product, prescribedMl, expectedDurationMin } = infusion;
  const elapsedMin = computeElapsedMin(infusion, now);
  const expectedEnd = getExpectedEnd(infusion);
  const isOverdue =
    expectedDurationMin !== null && elapsedMin > expectedDurationMin;
  const state = isOverdue ? 'overdue' : 'running';
  const tone = isOverdue ? 'amber' : CATEGORY_APPEARANCE[type].tone;
  const elapsedText = t('nutrition.timer.elapsed', {
    duration: format.duration(elapsedMin),
  });
  const finishLabel = t(`nutrition.timer.finish.${type}`);

  function formatInstant(instant: Date, includesDate: boolean): string {
    const time = format.time(toClockTime(instant));
    return includesDate
      ? `${format.shortDate(toLocalDate(instant))}, ${time}`
      : time;
  }

  const startText = formatInstant(
    new Date(infusion.startAt),
    elapsedMin >= minutesInDay,
  );
  const endText =
    expectedEnd &&
    formatInstant(expectedEnd, toLocalDate(expectedEnd) < toLocalDate(now));

  const footer = (
    <>
      {expectedDurationMin !== null && (
        <ProgressRow
          fraction={elapsedMin / expectedDurationMin}
          tone={tone}
          accessibilityLabel={t('nutrition.timer.progress')}
        >
          <AppText variant="caption" tone="muted">
            {t(`nutrition.timer.${state}.duration`, {
              duration: format.duration(
                Math.abs(expectedDurationMin - elapsedMin),
              ),
            })}
          </AppText>
        </ProgressRow>
      )}
      <View style={styles.actions}>
        <Touchable
          accessibilityLabel={undefined}
          accessibilityHint={t('nutrition.timer.edit')}
          onPress={onEdit}
          style={styles.start}
        >
          <View style={styles.startLine}>
            <AppText variant="captionStrong" tone="primary">
              {t('nutrition.timer.startedAt', {
                time: startText,
              })}
            </AppText>
            <Icon name="pencil-outline" size={14} />
          </View>
          {endText !== null && (
            <AppText variant="caption" tone="muted">
              {elapsedText}
            </AppText>
          )}
        </Touchable>
        <Button
          label={finishLabel}
          accessibilityLabel={t('nutrition.productAction', {
            action: finishLabel,
            product,
          })}
          onPress={onFinish}
          style={styles.finish}
        />
      </View>
    </>
  );

  return (
    <CategoryCard
      {...CATEGORY_APPEARANCE[type]}
      isHighlighted
      caption={joinDetails([product, format.volume(prescribedMl)])}
      value={
        endText
          ? t(`nutrition.timer.${state}.end`, {
              time: endText,
            })
          : elapsedText
      }
      badge={<Badge label={t(`nutrition.timer.${state}.label`)} tone={tone} />}
      onPress={onEdit}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: 4,
  },
  start: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  startLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  finish: { flexGrow: 1 },
});
