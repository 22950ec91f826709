import type { LocalDate } from '../../domain/time/localDate';
import { html, type Html } from '../document/html';
import { renderSvgElement } from '../document/svgElement';
import type { Block } from '../layout/block.type';
import { truncateText } from '../layout/textMetrics';
import type { ReportContext } from '../reportContext';
import { getDayCenter, type PlotFrame, renderPlot } from './renderPlot';
import type { Trend } from './trend.type';

const COMPACT_PLOT_HEIGHT_PX = 40;
const PLOT_HEIGHT_PX = 60;
const MAX_PLOT_HEIGHT_PX = 84;
const LABEL_WIDTH_PX = 116;
const MAX_LABEL_LENGTH = 50;
const VALUE_AXIS_WIDTH_PX = 50;
const DATE_AXIS_HEIGHT_PX = 18;
const MAX_DATE_LABEL_COUNT = 7;
/** Fits the value of a reference line, and half of the last date label. */
const RIGHT_INSET_PX = 30;

/** Counts back from the last day, so that it always has a label. */
function renderDateAxis(
  frame: PlotFrame,
  { trendDays: days, formatDate }: ReportContext,
): Html {
  const step = Math.ceil(days.length / MAX_DATE_LABEL_COUNT);
  const labels = days.map(
    ({ date }, index) =>
      (days.length - 1 - index) % step === 0 &&
      renderSvgElement(
        'text',
        { x: getDayCenter(frame, index), y: 10, 'text-anchor': 'middle' },
        formatDate(date),
      ),
  );
  return renderSvgElement(
    'svg',
    { width: frame.width, height: DATE_AXIS_HEIGHT_PX },
    labels,
  );
}

function createPlotFrame(
  { trendDays, formatValue, widthPx, getDayIndex }: ReportContext,
  markedDates: LocalDate[],
  height: number,
): PlotFrame {
  const width = widthPx - LABEL_WIDTH_PX;
  const right = width - RIGHT_INSET_PX;
  return {
    width,
    height,
    left: VALUE_AXIS_WIDTH_PX,
    right,
    dayWidth: (right - VALUE_AXIS_WIDTH_PX) / trendDays.length,
    markedDayIndexes: markedDates.map(getDayIndex),
    formatValue,
  };
}

function renderLabelledPlot(trend: Trend, frame: PlotFrame): Html {
  return html`<div class="trend" style="height: ${frame.height}px">
    <strong>${truncateText(trend.label, MAX_LABEL_LENGTH)}</strong>
    ${renderPlot(trend, frame)}
  </div>`;
}

/** Stacks the trends that have points above one date axis. Returns null for none, or for a single day. */
export function createTrendChart(
  trends: Trend[],
  context: ReportContext,
  markedDates: LocalDate[] = [],
): Block | null {
  const plottedTrends = trends.filter(trend => trend.points.length > 0);
  if (plottedTrends.length === 0 || context.trendDays.length === 1) {
    return null;
  }

  function renderChart(maxHeightPx: number): Html {
    const plotHeightPx = Math.min(
      MAX_PLOT_HEIGHT_PX,
      Math.floor((maxHeightPx - DATE_AXIS_HEIGHT_PX) / plottedTrends.length),
    );
    const frame = createPlotFrame(context, markedDates, plotHeightPx);
    return html`${plottedTrends.map(trend => renderLabelledPlot(trend, frame))}
      <div class="trend">${renderDateAxis(frame, context)}</div>`;
  }

  return {
    heightPx: plottedTrends.length * PLOT_HEIGHT_PX + DATE_AXIS_HEIGHT_PX,
    compactHeightPx:
      plottedTrends.length * COMPACT_PLOT_HEIGHT_PX + DATE_AXIS_HEIGHT_PX,
    content: renderChart,
  };
}
