import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { ToneName } from '../../constants/theme';
import {
  parseDecimalNumber,
  parseWholeNumber,
} from '../../domain/form/numberParsing';
import { joinDetails } from '../../helpers/text.helper';
import type { NutritionAppForm } from '../../hooks/nutrition/useNutritionForm';
import { useLocalization } from '../../hooks/useLocalization';
import { CollapsibleRow } from '../CollapsibleRow';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';

type Props = { form: NutritionAppForm; tone: ToneName };

export function EntryDetailsRow({
  form: { control },
  tone,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const { errors } = useFormState({ control });
  const [kcalText, rateText, notes] = useWatch({
    control,
    name: ['kcal', 'rateMlH', 'notes'],
  });
  const kcal = parseWholeNumber(kcalText);
  const rateMlH = parseDecimalNumber(rateText);

  return (
    <CollapsibleRow
      icon="tune-variant"
      tone={tone}
      title={t('nutrition.form.details')}
      subtitle={joinDetails([
        kcal !== null && format.kcal(kcal),
        rateMlH !== null && format.quantity(rateMlH, 'mL/h'),
      ])}
      isInitiallyExpanded={notes !== ''}
      hasError={!!(errors.kcal ?? errors.rateMlH ?? errors.notes)}
    >
      <FieldRow>
        <NumberField
          control={control}
          name="kcal"
          label={t('nutrition.form.energy')}
          unit="kcal"
        />
        <NumberField
          control={control}
          name="rateMlH"
          label={t('nutrition.form.rate')}
          unit="mL/h"
          keypad="decimal"
        />
      </FieldRow>
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        multiline
      />
    </CollapsibleRow>
  );
}
