import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import { useLocalization } from '../../hooks/useLocalization';
import {
  formatOffsetDuration,
  formatReminderOffset,
} from '../../i18n/text/agendaText';
import type { FieldBinding } from '../../types/field.type';
import { ChipGroup } from '../ChipGroup';
import { FieldFrame, type FieldLabelProps } from '../form/FieldFrame';
import { NumberField } from '../form/NumberField';

const PRESET_OFFSETS_MIN = [5, 15, 30, 60, 1440];
const CUSTOM_CHOICE = 'custom';

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  FieldLabelProps;

/** Holds the minutes before the time as text. The empty string means no reminder. */
export function ReminderOffsetField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  ...labelProps
}: Props<Input, Output>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { value, error, changeValue } = useField<string, Input, Output>({
    control,
    name,
  });
  // Typing `50` passes through the preset `5`, which must not close the input.
  const [isTyping, setIsTyping] = useState(false);

  const presets = [
    {
      value: '',
      label: t('reminders.offset.noneShort'),
      accessibilityLabel: t('reminders.offset.none'),
    },
    { value: '0', label: t('reminders.offset.atTime') },
    ...PRESET_OFFSETS_MIN.map(offsetMin => ({
      value: String(offsetMin),
      label: formatOffsetDuration(offsetMin, localization),
      accessibilityLabel: formatReminderOffset(offsetMin, localization),
    })),
  ];
  const isCustom = isTyping || !presets.some(preset => preset.value === value);

  function selectChoice(choice: string): void {
    setIsTyping(choice === CUSTOM_CHOICE);
    if (choice !== CUSTOM_CHOICE) {
      changeValue(choice);
    }
  }

  return (
    <>
      <FieldFrame {...labelProps} {...(!isCustom && { hint, error })}>
        <ChipGroup
          accessibilityLabel={labelProps.label}
          options={[
            ...presets,
            { value: CUSTOM_CHOICE, label: t('reminders.offset.custom') },
          ]}
          value={isCustom ? CUSTOM_CHOICE : value}
          onChange={selectChoice}
        />
      </FieldFrame>
      {isCustom && (
        <NumberField
          control={control}
          name={name}
          label={t('reminders.offset.minutes')}
          unit="min"
          hint={hint}
          autoFocus={isTyping}
          onValueChange={() => setIsTyping(true)}
        />
      )}
    </>
  );
}
