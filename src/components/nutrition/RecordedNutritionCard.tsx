import type { ReactElement, ReactNode } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { NutritionType } from '../../domain/entities/category';
import { getPerKgWeight } from '../../domain/diary/bodySize';
import type { DailyNutrition } from '../../domain/summary/dailySummary';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import {
  formatGivenEnergy,
  formatGivenPerKg,
  formatGivenVolume,
} from '../../i18n/text/nutritionText';
import { AppText } from '../AppText';
import { ProgressRow } from '../ProgressRow';
import { CategoryCard } from '../today/CategoryCard';
import { AdherenceBadge } from './AdherenceBadge';

type Props = {
  day: DailyNutrition;
  type: NutritionType;
  onPress(): void;
  plannedRows: ReactNode;
};

/** The card of a type that has at least one entry on the day. */
export function RecordedNutritionCard({
  day,
  type,
  onPress,
  plannedRows,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const weightKg = getPerKgWeight(useProfile(), day);
  const summary = day.nutrition[type];
  const { icon, tone } = CATEGORY_APPEARANCE[type];
  const { adherencePercent } = summary;
  const isSkipped = summary.state === 'skipped';
  const unrecordedCount = summary.unrecordedPrescriptions.length;
  const volumeText = formatGivenVolume(summary, localization);
  const energyText = formatGivenEnergy(summary, localization);
  const hasProgress = !isSkipped && adherencePercent !== null;
  const details = isSkipped
    ? [volumeText]
    : [
        !hasProgress && energyText,
        weightKg !== null && formatGivenPerKg(summary, weightKg, localization),
      ];

  const progressRow = hasProgress && (
    <ProgressRow
      fraction={adherencePercent / 100}
      tone={tone}
      accessibilityLabel={t('nutrition.adherence')}
    >
      {!!energyText && (
        <AppText variant="caption" tone="muted">
          {energyText}
        </AppText>
      )}
    </ProgressRow>
  );
  const detailText = joinDetails([
    ...details,
    unrecordedCount > 0 &&
      !day.isPastDay &&
      t('nutrition.card.dueCount', { count: unrecordedCount }),
  ]);

  return (
    <CategoryCard
      icon={isSkipped ? 'cancel' : icon}
      tone={isSkipped ? 'neutral' : tone}
      caption={t(`common.categories.${type}`)}
      value={isSkipped ? t('nutrition.skipped') : volumeText}
      detail={
        <>
          {!!detailText && (
            <AppText variant="caption" tone="muted">
              {detailText}
            </AppText>
          )}
          {unrecordedCount > 0 && day.isPastDay && (
            <AppText variant="captionStrong" tone="amber">
              {t('nutrition.card.unrecordedCount', { count: unrecordedCount })}
            </AppText>
          )}
        </>
      }
      badge={
        <AdherenceBadge
          givenMl={summary.givenMl ?? 0}
          prescribedMl={summary.prescribedMl ?? 0}
          tone={tone}
        />
      }
      onPress={onPress}
      footer={
        progressRow ? (
          <>
            {progressRow}
            {plannedRows}
          </>
        ) : (
          plannedRows
        )
      }
    />
  );
}
