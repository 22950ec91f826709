import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_SHAPE } from '../constants/logo';

type Props = { size?: number };

export function Logo({ size = 48 }: Props): ReactElement {
  const { viewBox, cornerRadius, backgroundColor, paths } = LOGO_SHAPE;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Rect
          width={100}
          height={100}
          rx={cornerRadius}
          fill={backgroundColor}
        />
        {paths.map(path => (
          <Path key={path.d} {...path} />
        ))}
      </Svg>
    </View>
  );
}
