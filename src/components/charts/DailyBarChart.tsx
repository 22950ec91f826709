import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { type DayBar, getBarExtent } from '../../domain/charts/dayBar';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import { ChartFrame } from './ChartFrame';
import { BAR_CHART_PADDING, scaleToPlot } from './chartLayout';
import { createChartTheme } from './chartTheme';
import { DayBarMarks } from './DayBarMarks';
import { createBarAxis, TICK_COUNT } from './valueAxis';

type Props = {
  bars: DayBar[];
  days: ChartDayText[];
  color: string;
  target: number | null;
  /** The axis reaches at least this value. */
  minAxisValue: number;
  accessibilityLabel: string;
};

export function DailyBarChart({
  bars,
  days,
  color,
  target,
  minAxisValue,
  accessibilityLabel,
}: Props): ReactElement {
  const { format } = useLocalization();
  const theme = useTheme();
  const rows = bars.map(bar => ({ ...bar, extent: getBarExtent(bar) }));
  const limits = target === null ? [] : [target];
  const axis = createBarAxis([
    minAxisValue,
    ...limits,
    ...rows.map(({ extent }) => extent ?? 0),
  ]);
  const formatTick = (tick: number): string => format.number(tick);
  const scaleValue = (value: number): number =>
    BAR_CHART_PADDING.top + scaleToPlot(value, axis);

  return (
    <ChartFrame
      days={days}
      axis={axis}
      limits={limits}
      formatTick={formatTick}
      padding={BAR_CHART_PADDING}
    >
      {layout => (
        <BarChart
          accessibilityLabel={accessibilityLabel}
          data={rows}
          xKey="date"
          yKey="extent"
          width={layout.canvas.width}
          height={layout.canvas.height}
          theme={createChartTheme(theme, layout)}
          yDomain={axis.domain}
          yTickCount={TICK_COUNT}
          formatYLabel={formatTick}
          showXAxisLabels={false}
          barWidthRatio={0.8}
          selectionAnimation={false}
          renderBar={({ bar: { raw, x, width } }) =>
            raw && (
              <DayBarMarks
                bar={raw}
                x={x}
                width={width}
                color={color}
                scaleValue={scaleValue}
              />
            )
          }
        />
      )}
    </ChartFrame>
  );
}
