import type { ReactElement } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { NutritionType } from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import {
  listBolusPrescriptions,
  listStartablePrescriptions,
} from '../../domain/nutrition/dayPlan';
import type { DailyNutrition } from '../../domain/summary/dailySummary';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { CategoryCard } from '../today/CategoryCard';
import { DoseRow } from './DoseRow';
import { PlannedRow } from './PlannedRow';
import { RecordedNutritionCard } from './RecordedNutritionCard';
import { StartButton } from './StartButton';
import { UnrecordedNutritionCard } from './UnrecordedNutritionCard';

type Props = {
  day: DailyNutrition;
  type: NutritionType;
  onPress(): void;
  onStart(prescription: Prescription): void;
  onAddDose(prescription: Prescription): void;
};

export function NutritionCard({
  day,
  type,
  onPress,
  onStart,
  onAddDose,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  // These buttons record at the current time. After travel west, `day` can be tomorrow.
  const hasOneTapButtons = useToday() === day.date;
  const { state, recordedCount } = day.nutrition[type];
  const boluses = listBolusPrescriptions(day, type);
  const dueBags = hasOneTapButtons ? listStartablePrescriptions(day, type) : [];
  const plannedCount = boluses.length + dueBags.length;

  function formatBag({ product, hoursStart }: Prescription): string {
    return joinDetails([hoursStart && format.time(hoursStart), product]);
  }

  function formatDueVolume({ volumeMl }: Prescription): string {
    return t('nutrition.card.due', { volume: format.volume(volumeMl) });
  }

  const [firstDueBag] = dueBags;
  if (state === 'due' && firstDueBag && plannedCount === 1) {
    return (
      <CategoryCard
        {...CATEGORY_APPEARANCE[type]}
        caption={t(`common.categories.${type}`)}
        value={formatDueVolume(firstDueBag)}
        detail={
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {formatBag(firstDueBag)}
          </AppText>
        }
        buttons={<StartButton prescription={firstDueBag} onStart={onStart} />}
        onPress={onPress}
      />
    );
  }

  const plannedRows = plannedCount > 0 && (
    <>
      {boluses.map(prescription => (
        <DoseRow
          key={prescription.id}
          prescription={prescription}
          dayEntries={day.nutritionEntries}
          onAddDose={hasOneTapButtons ? onAddDose : undefined}
        />
      ))}
      {dueBags.map(prescription => (
        <PlannedRow
          key={prescription.id}
          product={formatBag(prescription)}
          status={formatDueVolume(prescription)}
        >
          <StartButton prescription={prescription} onStart={onStart} />
        </PlannedRow>
      ))}
    </>
  );
  const StateCard =
    recordedCount > 0 ? RecordedNutritionCard : UnrecordedNutritionCard;
  return (
    <StateCard
      day={day}
      type={type}
      onPress={onPress}
      plannedRows={plannedRows}
    />
  );
}
