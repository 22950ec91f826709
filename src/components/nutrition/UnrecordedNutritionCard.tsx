import type { ReactElement, ReactNode } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { NutritionType } from '../../domain/entities/category';
import type { DailyNutrition } from '../../domain/summary/dailySummary';
import { sumNumbers } from '../../helpers/array.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/localization';
import { AppText } from '../AppText';
import { CardButton } from '../today/CardButton';
import { CategoryCard } from '../today/CategoryCard';

type Props = {
  day: DailyNutrition;
  type: NutritionType;
  onPress(): void;
  plannedRows: ReactNode;
};

type StateText = { value: string; detail?: string };

function describeState(
  day: DailyNutrition,
  type: NutritionType,
  { t, format }: Localization,
): StateText {
  const { state, unrecordedPrescriptions } = day.nutrition[type];
  const volume = format.volume(
    sumNumbers(unrecordedPrescriptions.map(({ volumeMl }) => volumeMl)),
  );

  if (state === 'due') {
    return { value: t('nutrition.card.due', { volume }) };
  }
  if (state === 'running') {
    return {
      value: t('nutrition.timer.running.label'),
      detail: t('nutrition.card.runningHint'),
    };
  }
  if (state === 'notRecorded') {
    const products = unrecordedPrescriptions.map(({ product }) => product);
    return {
      value: t('nutrition.card.notRecorded'),
      detail: joinDetails([products.join(', '), volume]),
    };
  }
  const hasSchedule = day.prescriptions.some(
    prescription =>
      prescription.type === type && prescription.weekdays.length > 0,
  );
  if (!hasSchedule) {
    return { value: t(`nutrition.card.add.${type}`) };
  }
  return {
    value: t(
      day.isPastDay
        ? 'nutrition.card.notPrescribed'
        : 'nutrition.card.notPrescribedToday',
    ),
  };
}

/** The card of a type that has no entry on the day. */
export function UnrecordedNutritionCard({
  day,
  type,
  onPress,
  plannedRows,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { value, detail } = describeState(day, type, localization);
  const caption = t(`common.categories.${type}`);
  const { state } = day.nutrition[type];
  const appearance =
    state === 'notRecorded'
      ? ({ icon: 'help', tone: 'amber' } as const)
      : CATEGORY_APPEARANCE[type];
  const addButton = (state === 'notRecorded' || state === 'notPrescribed') && (
    <CardButton
      tone={appearance.tone}
      icon="plus"
      accessibilityLabel={t('nutrition.productAction', {
        action: t('common.add'),
        product: caption,
      })}
      onPress={onPress}
    />
  );

  return (
    <CategoryCard
      {...appearance}
      caption={caption}
      value={value}
      detail={
        !!detail && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )
      }
      buttons={addButton}
      onPress={onPress}
      footer={plannedRows}
    />
  );
}
