import type { ValueAxis } from './valueAxis';

export type ChartPadding = Record<'top' | 'right' | 'bottom' | 'left', number>;

/**
 * chart-kit does not report where it draws the plot, so these repeat its padding, with the x labels
 * off and without the width of the y labels. The chart tests fail if an upgrade changes them.
 */
export const BAR_CHART_PADDING: ChartPadding = {
  top: 18,
  right: 14,
  bottom: 34,
  left: 18,
};
export const LINE_CHART_PADDING: ChartPadding = {
  top: 16,
  right: 18,
  bottom: 12,
  left: 18,
};
const CHARACTER_WIDTH_RATIO = 0.56;

export const PLOT_HEIGHT = 160;
export const AXIS_FONT_SIZE = 12;
export const MAX_AXIS_FONT_SCALE = 1.3;

const AXIS_LABEL_GAP = 6;

export type ChartLayout = {
  /** From the left edge of the frame. The plot ends at its right edge. */
  plotLeft: number;
  plotWidth: number;
  axisFontSize: number;
  /** chart-kit's canvas, relative to the plot. */
  canvas: Record<'left' | 'top' | 'width' | 'height', number>;
};

export function computeChartLayout(
  frameWidth: number,
  tickLabels: string[],
  padding: ChartPadding,
  fontScale: number,
): ChartLayout {
  const axisFontSize =
    AXIS_FONT_SIZE * Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const labelLength = Math.max(...tickLabels.map(label => label.length));
  const labelWidth = labelLength * axisFontSize * CHARACTER_WIDTH_RATIO;
  const plotLeft = labelWidth + AXIS_LABEL_GAP;
  const plotWidth = frameWidth - plotLeft;
  return {
    plotLeft,
    plotWidth,
    axisFontSize,
    canvas: {
      left: -(padding.left + labelWidth),
      top: -padding.top,
      width: padding.left + labelWidth + plotWidth + padding.right,
      height: padding.top + PLOT_HEIGHT + padding.bottom,
    },
  };
}

/** Returns the distance of `value` from the top of the plot. */
export function scaleToPlot(
  value: number,
  { domain: [min, max] }: ValueAxis,
): number {
  return (PLOT_HEIGHT * (max - value)) / (max - min);
}
