import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_PADDING, spacing } from '../../constants/layout';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import {
  type ChartLayout,
  type ChartPadding,
  computeChartLayout,
  PLOT_HEIGHT,
} from './chartLayout';
import { DateAxis } from './DateAxis';
import { DaySelector } from './DaySelector';
import { ReferenceLines } from './ReferenceLines';
import type { ValueAxis } from './valueAxis';

/** The screen's margin and the card's border and padding, on both sides. */
const ESTIMATED_HORIZONTAL_INSET = 2 * (spacing.md + 2 + CARD_PADDING);

type Props = {
  /** Oldest first. Each day has an equal share of the plot's width. */
  days: ChartDayText[];
  axis: ValueAxis;
  /** Targets or bounds. */
  limits: number[];
  formatTick(tick: number): string;
  padding: ChartPadding;
  /** Renders the chart at the size of `layout.canvas`. */
  children(layout: ChartLayout): ReactNode;
};

/** Sizes a chart, and adds its date axis, its reference lines and the tooltip of a tapped day. */
export function ChartFrame({
  days,
  axis,
  limits,
  formatTick,
  padding,
  children,
}: Props): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(
    windowWidth - ESTIMATED_HORIZONTAL_INSET,
  );
  const tickLabels = axis.ticks.map(formatTick);
  const layout = computeChartLayout(frameWidth, tickLabels, padding, fontScale);

  return (
    <View
      // A hidden tab reports a width of 0.
      onLayout={event =>
        setFrameWidth(event.nativeEvent.layout.width || frameWidth)
      }
      style={[styles.frame, { paddingLeft: layout.plotLeft }]}
    >
      <View style={styles.plot}>
        <View testID="chart-canvas" style={[styles.canvas, layout.canvas]}>
          {children(layout)}
        </View>
        <ReferenceLines axis={axis} limits={limits} width={layout.plotWidth} />
        <DaySelector days={days} layout={layout} />
      </View>
      <DateAxis dates={days.map(({ date }) => date)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for a one-line tooltip.
  frame: { gap: 8, paddingTop: spacing.xl },
  plot: { height: PLOT_HEIGHT },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
