import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import type { OptionValue, SingleChoiceProps } from '../types/option.type';
import { OptionCard } from './OptionCard';
import { Sheet } from './Sheet';

type Props<Value extends OptionValue> = Omit<
  SingleChoiceProps<Value>,
  'accessibilityLabel'
> & {
  isVisible: boolean;
  title: string;
  onClose(): void;
};

/** A choice closes the sheet, and `onChange` runs once it is hidden. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {closeAndRun => (
        <View
          role="radiogroup"
          aria-label={sheetProps.title}
          style={styles.options}
        >
          {options.map(option => (
            <OptionCard
              key={String(option.value)}
              role="radio"
              icon={option.icon}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => closeAndRun(() => onChange(option.value))}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
