import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import type { OptionValue, SingleChoiceProps } from '../types/option.type';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="labelBold"
                tone={isSelected ? 'onPrimary' : 'default'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.sheet + 2,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 4 },
  segment: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
  },
  selected: { backgroundColor: colors.primary },
}));
