import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';
import type { DayBar } from '../../domain/charts/dayBar';
import { useTheme } from '../../hooks/useTheme';
import { BarMark, MarkerMark } from './ChartMarks';
import { getFlagColor } from './chartTheme';

/** A recorded 0 is a value, so it must not look like a gap. */
const MIN_BAR_HEIGHT = 2;
const MARKER_OFFSET = 8;

type Props = {
  bar: DayBar;
  x: number;
  width: number;
  color: string;
  /** Maps a value to its y on chart-kit's canvas. */
  scaleValue(value: number): number;
};

export function DayBarMarks({
  bar,
  x,
  width,
  color,
  scaleValue,
}: Props): ReactElement {
  const theme = useTheme();
  const { date, value, backgroundValue, prescribedValue, marker } = bar;
  const baselineY = scaleValue(0);
  const common = { x, width, color: bar.flag ? getFlagColor(theme) : color };

  function getVerticalFrame(barValue: number): { y: number; height: number } {
    const height = Math.max(
      MIN_BAR_HEIGHT,
      Math.abs(scaleValue(barValue) - baselineY),
    );
    return { y: barValue < 0 ? baselineY : baselineY - height, height };
  }

  return (
    <>
      {backgroundValue !== null && (
        <BarMark
          {...common}
          {...getVerticalFrame(backgroundValue)}
          variant="pale"
          testID={`background-bar-${date}`}
        />
      )}
      {value !== null && (
        <BarMark
          {...common}
          {...getVerticalFrame(value)}
          variant={bar.isPartial ? 'outlined' : 'solid'}
          testID={`bar-${date}`}
        />
      )}
      {prescribedValue !== null && prescribedValue < (value ?? 0) && (
        <Line
          x1={x}
          x2={x + width}
          y1={scaleValue(prescribedValue)}
          y2={scaleValue(prescribedValue)}
          stroke={theme.colors.card}
          strokeWidth={2}
        />
      )}
      {marker && (
        <MarkerMark
          marker={marker}
          x={x + width / 2}
          y={baselineY - MARKER_OFFSET}
        />
      )}
    </>
  );
}
