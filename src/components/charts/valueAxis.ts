import { scaleLinear } from 'd3-scale';
import { getLineAxisBounds } from '../../domain/charts/linePoints';

/** chart-kit's line chart always asks for 4 ticks, and it picks them as d3 does. */
export const TICK_COUNT = 4;

/** Keeps the ticks whole for counts and for a series of zeros. */
const MIN_BAR_AXIS_SPAN = 4;

const LINE_AXIS_MARGIN_RATIO = 0.1;

export type ValueAxis = { domain: [number, number]; ticks: number[] };

function createRoundedAxis(min: number, max: number): ValueAxis {
  const scale = scaleLinear().domain([min, max]).nice(TICK_COUNT);
  const [roundedMin = min, roundedMax = max] = scale.domain();
  return { domain: [roundedMin, roundedMax], ticks: scale.ticks(TICK_COUNT) };
}

/** Always includes zero. */
export function createBarAxis(values: number[]): ValueAxis {
  const min = Math.min(0, ...values);
  return createRoundedAxis(
    min,
    Math.max(0, min + MIN_BAR_AXIS_SPAN, ...values),
  );
}

/** Spans `values`, which must not be empty. It goes below zero only if a value does. */
function createLineAxis(values: number[]): ValueAxis {
  const [min, max] = getLineAxisBounds(values);
  const middle = (min + max) / 2;
  const span = max - min || 1;
  const halfSpan = (span * (1 + LINE_AXIS_MARGIN_RATIO)) / 2;
  const floor = min < 0 ? -Infinity : 0;
  return createRoundedAxis(
    Math.max(floor, middle - halfSpan),
    middle + halfSpan,
  );
}

/**
 * Spans the values and the bound nearest to them. The other bound is included only if it at most
 * triples the axis: a limit of 70 kg would otherwise flatten a fall from 52 to 48 kg.
 */
export function createParameterAxis(
  values: number[],
  bounds: number[],
): ValueAxis {
  const getSpan = ({ domain: [min, max] }: ValueAxis): number => max - min;
  const fullAxis = createLineAxis([...values, ...bounds]);
  const [narrowestAxis = fullAxis] = bounds
    .map(bound => createLineAxis([...values, bound]))
    .sort((left, right) => getSpan(left) - getSpan(right));
  return getSpan(fullAxis) <= 3 * getSpan(narrowestAxis)
    ? fullAxis
    : narrowestAxis;
}
