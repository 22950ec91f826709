import type { ReactElement } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import type { DayMarker } from '../../domain/charts/dayBar';
import { useTheme } from '../../hooks/useTheme';
import { getFlagColor } from './chartTheme';

const MAX_BAR_RADIUS = 5;
const MARKER_RADIUS = 3.5;
const REFERENCE_LINE_DASHES = [5, 4];

const BAR_STYLES = {
  solid: { fillOpacity: 1, strokeWidth: 0 },
  pale: { fillOpacity: 0.32, strokeWidth: 0 },
  outlined: { fillOpacity: 0.24, strokeWidth: 1, strokeDasharray: [2, 2] },
};

export type BarVariant = keyof typeof BAR_STYLES;

type Point = { x: number; y: number };

type BarProps = Point & {
  width: number;
  height: number;
  color: string;
  variant: BarVariant;
  testID?: string;
};

/** The chart and its legend draw the same marks. */
export function BarMark({ color, variant, ...frame }: BarProps): ReactElement {
  return (
    <Rect
      {...frame}
      {...BAR_STYLES[variant]}
      rx={Math.min(MAX_BAR_RADIUS, frame.width / 2, frame.height / 2)}
      fill={color}
      stroke={color}
    />
  );
}

/** A cross for a skipped day, and a ring for an unrecorded one. */
export function MarkerMark({
  x,
  y,
  marker,
}: Point & { marker: DayMarker }): ReactElement {
  const { colors, tones } = useTheme();
  const size = MARKER_RADIUS * 2;
  return marker === 'skipped' ? (
    <Path
      d={`M${x - MARKER_RADIUS} ${y - MARKER_RADIUS}l${size} ${size}m0 ${-size}l${-size} ${size}`}
      stroke={tones.amber.foreground}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
  ) : (
    <Circle
      cx={x}
      cy={y}
      r={MARKER_RADIUS}
      fill={colors.card}
      stroke={colors.mutedText}
      strokeWidth={1.5}
    />
  );
}

type LineProps = {
  y: number;
  width: number;
  isDashed?: boolean;
  testID?: string;
};

export function ReferenceLineMark({
  y,
  width,
  isDashed = false,
  testID,
}: LineProps): ReactElement {
  const { colors } = useTheme();
  const ends = { x1: 0, x2: width, y1: y, y2: y };
  if (!isDashed) {
    return <Line {...ends} testID={testID} stroke={colors.mutedText} />;
  }
  const dashes = { ...ends, strokeDasharray: REFERENCE_LINE_DASHES };
  // The outline keeps the dashes visible over a bar of similar brightness.
  return (
    <>
      <Line {...dashes} stroke={colors.card} strokeWidth={3} />
      <Line
        {...dashes}
        testID={testID}
        stroke={colors.text}
        strokeWidth={1.25}
      />
    </>
  );
}

type DotProps = Point & {
  color: string;
  radius: number;
  isFlagged: boolean;
  testID?: string;
};

/** An out-of-range value has a ring as well as its own colour. */
export function DotMark({
  x,
  y,
  color,
  radius,
  isFlagged,
  testID,
}: DotProps): ReactElement {
  const flagColor = getFlagColor(useTheme());
  const fill = isFlagged ? flagColor : color;
  return (
    <>
      {isFlagged && (
        <Circle cx={x} cy={y} r={radius + 2.5} fill="none" stroke={fill} />
      )}
      <Circle testID={testID} cx={x} cy={y} r={radius} fill={fill} />
    </>
  );
}
