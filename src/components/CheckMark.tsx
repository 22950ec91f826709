import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../constants/layout';
import { useIconScale } from '../hooks/useIconScale';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';

const CIRCLE_SIZE = 28;
const ICON_SIZE = 18;

type Props = { isChecked: boolean };

/** Decorative. `CheckCircle` is the control. */
export function CheckMark({ isChecked }: Props): ReactElement {
  const styles = useStyles();
  const scale = useIconScale();
  const size = CIRCLE_SIZE * scale;
  return (
    <View
      style={[
        styles.circle,
        isChecked && styles.checked,
        { width: size, height: size },
      ]}
    >
      {isChecked && (
        <Icon name="check" size={ICON_SIZE * scale} tone="onPrimary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  checked: { backgroundColor: colors.primary },
}));
