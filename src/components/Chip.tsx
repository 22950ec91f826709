import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { IconName } from '../constants/appearance';
import { radii, spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Pick<ViewProps, 'onLayout'> & {
  label: string;
  onPress(): void;
  /** Omit it for a chip that runs an action. */
  isSelected?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shares the row's width with the other chips. */
  isStretched?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected,
  icon,
  isStretched = false,
  accessibilityLabel = label,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <AppText variant="label" tone={isSelected ? 'primary' : 'default'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: 4 },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedPill: { paddingHorizontal: spacing.xs },
  // An outline thickens the border without moving the label.
  selected: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -2,
    backgroundColor: colors.primarySurface,
  },
}));
