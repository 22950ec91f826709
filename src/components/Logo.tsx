import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightTheme } from '../constants/theme';

type Props = { size?: number };

/** The mark keeps its colours in both themes. */
export function Logo({ size = 48 }: Props): ReactElement {
  const { primary, onPrimary, primaryBorder } = lightTheme.colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={23} fill={primary} />
        <Path
          d="M50 14C41 28 25 43 25 61a25 25 0 0 0 50 0C75 43 59 28 50 14Z"
          fill={onPrimary}
        />
        <Path
          d="M25 61C33 52 42 52 50 60.5S67 69 75 61a25 25 0 0 1 -50 0Z"
          fill={primaryBorder}
        />
      </Svg>
    </View>
  );
}
