import type { ReactElement } from 'react';
import type { ParameterSelection } from '../../domain/charts/chartSelection';
import type { GuideTopic } from '../../domain/guide/guideTopics';
import { computeParameterStatistics } from '../../domain/parameters/parameterStatistics';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import {
  formatBoundsCaption,
  formatParameterName,
  getAverageFractionDigits,
  VALUE_FRACTION_DIGITS,
} from '../../i18n/text/parameterText';
import { Card } from '../Card';
import { ChartHeadline } from './ChartHeadline';
import { ChartLegend, type LegendItem } from './ChartLegend';
import { getChartAppearance } from './chartTheme';
import { ParameterLineChart } from './ParameterLineChart';
import { StatisticTiles } from './StatisticTiles';

type Props = {
  selection: ParameterSelection;
  days: ChartDayText[];
  onGuidePress(topic: GuideTopic): void;
};

export function ParameterChartCard({
  selection,
  days,
  onGuidePress,
}: Props): ReactElement | null {
  const localization = useLocalization();
  const { t, format } = localization;
  const color = useTheme().tones[getChartAppearance(selection).tone].accent;
  const { parameter, values } = selection;
  const statistics = computeParameterStatistics(values);
  if (statistics === null) {
    return null;
  }

  const name = formatParameterName(parameter, localization);
  const boundsCaption = formatBoundsCaption(parameter, localization);
  const legendItems: LegendItem[] = [];
  if (boundsCaption) {
    legendItems.push({ symbol: 'limit', label: boundsCaption });
  }
  if (days.some(({ flag }) => flag)) {
    legendItems.push({
      symbol: 'flaggedDot',
      label: t('charts.legend.outOfRange'),
    });
  }

  return (
    <Card>
      <ChartHeadline
        title={t('charts.average', { name })}
        average={{
          value: format.number(
            statistics.average,
            getAverageFractionDigits(values),
          ),
          unit: parameter.unit,
          dayCount: statistics.dayCount,
        }}
        onGuidePress={() => onGuidePress('averages')}
      />
      <ParameterLineChart
        key={parameter.id}
        selection={selection}
        days={days}
        color={color}
        accessibilityLabel={t('charts.chartLabel', { name })}
      />
      <ChartLegend items={legendItems} color={color} />
      <StatisticTiles
        statistics={statistics}
        recordedDayCount={statistics.dayCount}
        rangeDayCount={days.length}
        formatNumber={value => format.number(value, VALUE_FRACTION_DIGITS)}
      />
    </Card>
  );
}
