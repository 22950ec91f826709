import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../hooks/useTheme';

type Props = { children: ReactNode };

/**
 * Draws a line between its children. Every item has a line on its top edge and clips it
 * when its height is 0, so a child that renders null adds none. The list clips the first line.
 */
export function DividedList({ children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.clipped}>
      <View style={styles.items}>
        {Children.map(children, child => (
          <View style={styles.clipped}>
            <View style={styles.divider} />
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clipped: { overflow: 'hidden' },
  items: { marginTop: -1 },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
