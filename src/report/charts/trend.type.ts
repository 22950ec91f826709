export type TrendPoint = {
  /** The day's index in `trendDays`. */
  dayIndex: number;
  value: number;
  isFlagged?: boolean;
  /** Draws a pale bar. */
  isIncomplete?: boolean;
  /** A character printed above the bar, so that colour is not the only signal. */
  marker?: string | null;
};

export type Trend = {
  label: string;
  shape: 'bar' | 'line';
  color: string;
  points: TrendPoint[];
  /** Bounds or a target, drawn as dotted lines. */
  referenceValues?: number[];
  /** Values that the axis of a line includes whatever its points are. */
  axisValues?: number[];
};
