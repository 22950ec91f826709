import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../constants/layout';
import type { OptionValue, SingleChoiceProps } from '../types/option.type';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** One line of chips that scrolls under the screen's side margins and centres the selected chip. */
export function ScrollingChipGroup<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const windowWidth = useWindowDimensions().width;
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[String(selectedValue)] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <ChipRow
        role="radiogroup"
        aria-label={accessibilityLabel}
        style={styles.line}
      >
        {options.map(({ value, ...option }) => (
          <Chip
            key={String(value)}
            {...option}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipCenters(current => ({
                ...current,
                [String(value)]: layout.x + layout.width / 2,
              }))
            }
          />
        ))}
      </ChipRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.md,
    marginVertical: -4,
  },
  line: {
    flexWrap: 'nowrap',
    marginVertical: 0,
    paddingHorizontal: spacing.md,
  },
});
