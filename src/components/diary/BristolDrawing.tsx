import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export type BristolType = (typeof BRISTOL_TYPES)[number];

/** Returns the path of an ellipse centred on (`x`, `y`). */
function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

const SUBPATHS: Record<BristolType, string[]> = {
  1: [
    drawEllipse(8, 13, 4),
    drawEllipse(19, 7, 4.2),
    drawEllipse(25, 18, 3.6),
    drawEllipse(33, 8, 3.2),
    drawEllipse(41, 15, 4),
  ],
  2: [
    drawEllipse(9, 13, 6),
    drawEllipse(17, 10, 6.5),
    drawEllipse(23, 14, 6.5),
    drawEllipse(31, 10.5, 6.5),
    drawEllipse(39, 13, 6),
  ],
  3: [
    'M9 6h5l2 6 1-6h12l1 6 2-6h7a6 6 0 0 1 0 12h-1l-1-4-1.5 4H25l-2-6-1 6H9A6 6 0 0 1 9 6Z',
  ],
  4: [
    'M3 14C8 3 17 3 25 9c5 4 9 5 14-2a4 4 0 0 1 6.5 4.5C38 23 28 21 20 15c-4-3-7-3-10 3a4 4 0 0 1-7-4Z',
  ],
  5: [
    drawEllipse(9, 15, 7, 5),
    drawEllipse(24, 8, 7.5, 5),
    drawEllipse(38, 16, 7.5, 4.5),
  ],
  6: [
    'M5 19c-3-2-2-6 2-6-1-4 4-6 7-4 1-5 7-6 10-2 3-3 9-2 9 3 4-2 8 0 7 4 5 0 6 5 1 6-4 2-7 0-10 1s-7 1-10 0-6 1-9 0-5 0-7-2Z',
    drawEllipse(44, 8, 1.8),
  ],
  7: [
    'M3 16c0-3 6-3 10-4s6-4 12-4 7 3 12 3 9 2 8 5-7 2-11 4-9 2-13 1-6-2-10-2-8 0-8-3Z',
    drawEllipse(8, 7, 3, 1.5),
    drawEllipse(40, 5.5, 2.5, 1.3),
  ],
};

type Props = { type: BristolType };

export function BristolDrawing({ type }: Props): ReactElement {
  const { foreground } = useTheme().tones.orange;
  return (
    <Svg aria-hidden width={48} height={24} viewBox="0 0 48 24">
      <Path
        d={SUBPATHS[type].join('')}
        fill={foreground}
        fillOpacity={type === 7 ? 0.6 : 1}
      />
    </Svg>
  );
}
