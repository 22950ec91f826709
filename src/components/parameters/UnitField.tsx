import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { ParameterPresetKey } from '../../domain/entities/parameter';
import type {
  ParameterFormInput,
  ParameterFormOutput,
} from '../../domain/parameters/parameterForm';
import { PRESET_UNITS } from '../../domain/parameters/units';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { ChipField } from '../form/ChipField';
import { TextField } from '../form/TextField';

type Props = {
  control: Control<ParameterFormInput, unknown, ParameterFormOutput>;
  presetKey: ParameterPresetKey | null;
  /** Called when the user chooses one of a preset's units. */
  onUnitSelect(unit: string): void;
};

export function UnitField({
  control,
  presetKey,
  onUnitSelect,
}: Props): ReactElement {
  const { t } = useLocalization();
  const label = t('parameters.form.unit');

  if (presetKey === null) {
    return (
      <TextField
        control={control}
        name="unit"
        label={label}
        hint={t('parameters.form.unitHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  const units = PRESET_UNITS[presetKey];
  if (units.length === 1) {
    return (
      <AppText variant="caption" tone="muted">
        {t('parameters.form.fixedUnit', { unit: units[0] })}
      </AppText>
    );
  }
  return (
    <ChipField
      control={control}
      name="unit"
      label={label}
      options={units.map(unit => ({ value: unit, label: unit }))}
      onValueChange={onUnitSelect}
    />
  );
}
