import type { ReactElement } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import type { ParameterSelection } from '../../domain/charts/chartSelection';
import { listLinePoints } from '../../domain/charts/linePoints';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import { VALUE_FRACTION_DIGITS } from '../../i18n/text/parameterText';
import { ChartFrame } from './ChartFrame';
import { LINE_CHART_PADDING } from './chartLayout';
import { DotMark } from './ChartMarks';
import { createChartTheme } from './chartTheme';
import { createParameterAxis } from './valueAxis';

/** With more values than this, full-size dots would overlap. */
const MAX_LARGE_DOT_COUNT = 35;

type Props = {
  selection: ParameterSelection;
  days: ChartDayText[];
  color: string;
  accessibilityLabel: string;
};

export function ParameterLineChart({
  selection: { parameter, values },
  days,
  color,
  accessibilityLabel,
}: Props): ReactElement {
  const { format } = useLocalization();
  const theme = useTheme();
  const dates = days.map(({ date }) => date);
  const bounds = [parameter.low, parameter.high].filter(
    bound => bound !== null,
  );
  const axis = createParameterAxis(
    values.map(({ value }) => value),
    bounds,
  );
  const formatTick = (tick: number): string =>
    format.number(tick, VALUE_FRACTION_DIGITS);

  return (
    <ChartFrame
      days={days}
      axis={axis}
      limits={bounds}
      formatTick={formatTick}
      padding={LINE_CHART_PADDING}
    >
      {layout => (
        <LineChart
          accessibilityLabel={accessibilityLabel}
          data={listLinePoints(dates, values)}
          xKey="position"
          series={[{ yKey: 'value', color, strokeWidth: 2 }]}
          width={layout.canvas.width}
          height={layout.canvas.height}
          theme={createChartTheme(theme, layout)}
          yDomain={axis.domain}
          formatYLabel={formatTick}
          labelStrategy="hide"
          showHorizontalGridLines
          renderDot={({ x, y, value }) => (
            <DotMark
              testID="dot"
              x={x}
              y={y}
              color={color}
              radius={values.length > MAX_LARGE_DOT_COUNT ? 2 : 4}
              isFlagged={
                typeof value === 'number' &&
                getRangeFlag(value, parameter) !== null
              }
            />
          )}
        />
      )}
    </ChartFrame>
  );
}
