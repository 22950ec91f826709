import type { ReactElement } from 'react';
import type { IconName } from '../constants/appearance';
import { radii } from '../constants/layout';
import type { ForegroundTone } from '../hooks/useForegroundColor';
import { useIconScale } from '../hooks/useIconScale';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'outlined' | 'plain';
  tone?: ForegroundTone;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  variant = 'outlined',
  tone,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  const size = ICON_SIZE * useIconScale();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
