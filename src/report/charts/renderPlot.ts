import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { Html, HtmlContent } from '../document/html';
import { PRINT_COLORS } from '../document/renderDocument';
import { renderSvgElement } from '../document/svgElement';
import { AXIS_FONT_SIZE_PX } from '../layout/stylesheet';
import type { Trend, TrendPoint } from './trend.type';

/** What the plots of one chart share. Lengths are in pixels. */
export type PlotFrame = {
  width: number;
  height: number;
  left: number;
  right: number;
  dayWidth: number;
  /** A dashed line is drawn at the start of each of these days. */
  markedDayIndexes: number[];
  formatValue(value: number): string;
};

type ValueScale = ScaleLinear<number, number>;

const TOP_INSET_PX = 12;
const BOTTOM_INSET_PX = 4;
const MAX_BAR_WIDTH_PX = 22;
/** A line with more points is drawn thinner. */
const DENSE_POINT_COUNT = 100;

export function getDayCenter(
  { left, dayWidth }: PlotFrame,
  dayIndex: number,
): number {
  return left + (dayIndex + 0.5) * dayWidth;
}

function createValueScale(
  { shape, points, referenceValues = [], axisValues = [] }: Trend,
  { height }: PlotFrame,
): ValueScale {
  const values = [
    ...points.map(point => point.value),
    ...referenceValues,
    ...(shape === 'bar' ? [0] : axisValues),
  ];
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const domain =
    lowest < highest
      ? [lowest, highest]
      : [Math.floor(lowest), Math.floor(lowest) + 1];
  return scaleLinear(domain, [height - BOTTOM_INSET_PX, TOP_INSET_PX]).nice(4);
}

function renderHorizontalLine(
  { left, right }: PlotFrame,
  y: number,
  attributes: Record<string, string>,
): Html {
  return renderSvgElement('line', {
    ...attributes,
    y1: y,
    y2: y,
    x1: left,
    x2: right,
  });
}

function renderValueAxis(frame: PlotFrame, scale: ValueScale): HtmlContent {
  const renderLabel = (value: number): Html =>
    renderSvgElement(
      'text',
      { x: frame.left - 5, y: scale(value) + 3, 'text-anchor': 'end' },
      frame.formatValue(value),
    );
  const zeroInsetPx = Math.min(
    scale(0) - TOP_INSET_PX,
    frame.height - BOTTOM_INSET_PX - scale(0),
  );

  return [
    scale.domain().map(value => [
      renderHorizontalLine(frame, scale(value), {
        stroke: PRINT_COLORS.rule,
      }),
      renderLabel(value),
    ]),
    zeroInsetPx > 0 &&
      renderHorizontalLine(frame, scale(0), {
        stroke: PRINT_COLORS.text,
        class: 'zero-line',
      }),
    zeroInsetPx >= AXIS_FONT_SIZE_PX && renderLabel(0),
  ];
}

function getPointColor(trend: Trend, point: TrendPoint): string {
  return point.isFlagged ? PRINT_COLORS.danger : trend.color;
}

function renderBars(
  trend: Trend,
  frame: PlotFrame,
  scale: ValueScale,
): HtmlContent {
  const width = Math.min(frame.dayWidth * 0.68, MAX_BAR_WIDTH_PX);
  return trend.points.map(point => {
    const x = getDayCenter(frame, point.dayIndex);
    // A recorded 0 keeps a thin bar, which distinguishes it from a gap.
    const height = Math.max(1, Math.abs(scale(point.value) - scale(0)));
    const y = point.value < 0 ? scale(0) : scale(0) - height;
    return [
      renderSvgElement('rect', {
        y,
        height,
        x: x - width / 2,
        width,
        rx: 1.5,
        fill: getPointColor(trend, point),
        'fill-opacity': point.isIncomplete ? 0.3 : 1,
      }),
      !!point.marker &&
        renderSvgElement(
          'text',
          { x, y: y - 2, 'text-anchor': 'middle', 'font-weight': 'bold' },
          point.marker,
        ),
    ];
  });
}

function renderLine(
  trend: Trend,
  frame: PlotFrame,
  scale: ValueScale,
): HtmlContent {
  const getX = (point: TrendPoint): number =>
    getDayCenter(frame, point.dayIndex);
  const getY = (point: TrendPoint): number => scale(point.value);
  const radius = trend.points.length > DENSE_POINT_COUNT ? 1.2 : 2.6;
  return [
    renderSvgElement('path', {
      d: line(getX, getY)(trend.points) ?? '',
      fill: 'none',
      stroke: trend.color,
      'stroke-width': radius / 2,
    }),
    trend.points.map(point =>
      renderSvgElement('circle', {
        cx: getX(point),
        cy: getY(point),
        r: point.isFlagged ? radius + 1 : radius,
        fill: getPointColor(trend, point),
      }),
    ),
  ];
}

function renderReferenceLine(
  frame: PlotFrame,
  scale: ValueScale,
  value: number,
): HtmlContent {
  return [
    renderHorizontalLine(frame, scale(value), {
      stroke: PRINT_COLORS.text,
      'stroke-dasharray': '1 2',
    }),
    renderSvgElement(
      'text',
      { x: frame.right + 3, y: scale(value) + 3 },
      frame.formatValue(value),
    ),
  ];
}

function renderDayMark(
  { left, dayWidth, height }: PlotFrame,
  dayIndex: number,
): Html {
  const x = left + dayIndex * dayWidth;
  return renderSvgElement('line', {
    x1: x,
    x2: x,
    y1: 0,
    y2: height,
    stroke: PRINT_COLORS.text,
    'stroke-dasharray': '4 3',
  });
}

export function renderPlot(trend: Trend, frame: PlotFrame): Html {
  const { shape, referenceValues = [] } = trend;
  const scale = createValueScale(trend, frame);
  const renderPoints = shape === 'bar' ? renderBars : renderLine;
  return renderSvgElement('svg', { width: frame.width, height: frame.height }, [
    renderValueAxis(frame, scale),
    renderPoints(trend, frame, scale),
    referenceValues.map(value => renderReferenceLine(frame, scale, value)),
    frame.markedDayIndexes.map(dayIndex => renderDayMark(frame, dayIndex)),
  ]);
}
