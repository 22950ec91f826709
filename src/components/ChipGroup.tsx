import type { ReactElement } from 'react';
import type { OptionValue, SingleChoiceProps } from '../types/option.type';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export function ChipGroup<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
