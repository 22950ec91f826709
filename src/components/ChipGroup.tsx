import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OptionValue, SingleChoiceProps } from '../types/option.type';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

type Props<Value extends OptionValue> = SingleChoiceProps<Value> & {
  /** Fills the row, so that five short labels fit one line at 320 dp. */
  isStretched?: boolean;
};

export function ChipGroup<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onChange,
  isStretched = false,
}: Props<Value>): ReactElement {
  return (
    <ChipRow
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={isStretched && styles.stretchedRow}
    >
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          isStretched={isStretched}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  stretchedRow: { columnGap: 4 },
});
