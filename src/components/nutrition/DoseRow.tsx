import type { ReactElement } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import type { Prescription } from '../../domain/entities/prescription';
import { computeDoseProgress } from '../../domain/nutrition/doses';
import { useLocalization } from '../../hooks/useLocalization';
import { Badge } from '../Badge';
import { CardButton } from '../today/CardButton';
import { PlannedRow } from './PlannedRow';

type Props = {
  prescription: Prescription;
  dayEntries: NutritionEntry[];
  /** Omitted on any day but today, because a dose is recorded at the current time. */
  onAddDose?(prescription: Prescription): void;
};

export function DoseRow({
  prescription,
  dayEntries,
  onAddDose,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const { product, type } = prescription;
  const { tone } = CATEGORY_APPEARANCE[type];
  const { givenCount, doseCount, nextDose } = computeDoseProgress(
    prescription,
    dayEntries,
  );

  return (
    <PlannedRow
      product={product}
      status={t('nutrition.ratio', {
        given: givenCount,
        prescribed: doseCount,
      })}
    >
      {!nextDose && (
        <Badge
          label={t('nutrition.card.allDosesGiven')}
          icon="check"
          tone={tone}
        />
      )}
      {nextDose && onAddDose && (
        <CardButton
          tone={tone}
          label={format.signedNumber(nextDose.givenMl)}
          accessibilityLabel={t('nutrition.productAction', {
            action: t('nutrition.card.addDose', {
              volume: format.volume(nextDose.givenMl),
            }),
            product,
          })}
          onPress={() => onAddDose(prescription)}
        />
      )}
    </PlannedRow>
  );
}
