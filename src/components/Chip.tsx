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
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected,
  icon,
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
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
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
  selected: {
    borderColor: colors.brand,
    backgroundColor: colors.primarySurface,
  },
}));
