import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';

type Props = { isChecked: boolean };

/** Decorative. `CheckCircle` is the control. */
export function CheckMark({ isChecked }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={18} tone="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  checked: { backgroundColor: colors.primary },
}));
