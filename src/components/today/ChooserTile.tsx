import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Appearance } from '../../constants/appearance';
import { radii, spacing } from '../../constants/layout';
import { clampNumber } from '../../helpers/number.helper';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';

export const TILE_MARGIN = 4;

const MIN_COLUMN_WIDTH = 118;
const MAX_COLUMN_COUNT = 3;

type Props = Appearance & { label: string; onPress(): void };

/** One cell of a wrapping row, which has fewer columns as the text grows. */
export function ChooserTile({
  label,
  onPress,
  ...appearance
}: Props): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = clampNumber(fittingCount, 1, MAX_COLUMN_COUNT);

  return (
    <View style={{ width: `${Math.floor(100 / columnCount)}%` }}>
      <Touchable
        accessibilityLabel={label}
        onPress={onPress}
        style={[styles.tile, columnCount === 1 && styles.fullWidthTile]}
      >
        <IconBadge {...appearance} />
        <AppText variant="label" align={columnCount === 1 ? 'left' : 'center'}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    margin: TILE_MARGIN,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  fullWidthTile: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
