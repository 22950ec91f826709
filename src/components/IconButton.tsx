import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { IconName } from '../constants/appearance';
import { radii } from '../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { clampNumber } from '../helpers/number.helper';
import type { ForegroundTone } from '../hooks/useForegroundColor';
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
  // The icon is the button's only label, so it grows with the text.
  const { fontScale } = useWindowDimensions();
  const size = ICON_SIZE * clampNumber(fontScale, 1, MAX_BAR_FONT_SCALE);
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
