import type { ReactElement } from 'react';
import { DRINK_TYPES } from '../../domain/entities/intakeOutput';
import type { IntakeOutputControl } from '../../hooks/diary/useIntakeOutputForm';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDrinkName } from '../../i18n/text/intakeOutputText';
import { FieldCard } from '../FieldCard';
import { ChipField } from '../form/ChipField';

type Props = {
  control: IntakeOutputControl;
  /** The edited entry's type. Free text from a backup stays available as a choice. */
  storedType: string | null;
};

export function DrinkTypeCard({ control, storedType }: Props): ReactElement {
  const { t } = useLocalization();
  const drinkTypes = new Set<string>(DRINK_TYPES);
  if (storedType) {
    drinkTypes.add(storedType);
  }
  return (
    <FieldCard icon="cup-water" title={t('diary.drinkType')}>
      <ChipField
        control={control}
        name="drinkType"
        label={t('diary.drinkType')}
        isLabelHidden
        options={Array.from(drinkTypes, value => ({
          value,
          label: formatDrinkName(value, t),
        }))}
      />
    </FieldCard>
  );
}
