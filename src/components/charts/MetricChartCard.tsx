import type { ReactElement } from 'react';
import type { MetricSelection } from '../../domain/charts/chartSelection';
import {
  getNutritionType,
  getTargetStatus,
  isEnergyMetric,
  listDayBars,
} from '../../domain/charts/dayBar';
import type { GuideTopic } from '../../domain/guide/guideTopics';
import type { DailyMetric } from '../../domain/summary/dailyMetrics';
import { computeMetricStatistics } from '../../domain/summary/metricStatistics';
import {
  computePeriodAdherence,
  type PeriodSummary,
} from '../../domain/summary/periodSummary';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import { formatMetricNumber } from '../../i18n/text/metricText';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { AdherenceTiles } from './AdherenceTiles';
import { ChartLegend } from './ChartLegend';
import { getChartAppearance } from './chartTheme';
import { DailyBarChart } from './DailyBarChart';
import { listBarLegendItems } from './listBarLegendItems';
import { MetricHeadline } from './MetricHeadline';
import { StatisticTiles } from './StatisticTiles';

const MAX_QOL_SCORE = 100;

type Props = {
  selection: MetricSelection;
  period: PeriodSummary;
  days: ChartDayText[];
  onMetricChange(metric: DailyMetric): void;
  onGuidePress(topic: GuideTopic): void;
};

function getQuantityKey(metric: DailyMetric): 'count' | 'energy' | 'volume' {
  if (metric === 'stoolCount') {
    return 'count';
  }
  return isEnergyMetric(metric) ? 'energy' : 'volume';
}

export function MetricChartCard({
  selection,
  period,
  days,
  onMetricChange,
  onGuidePress,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const color = useTheme().tones[getChartAppearance(selection).tone].accent;
  const { group, metric, availableMetrics } = selection;
  const name =
    group === 'balance'
      ? t('charts.fluidBalance')
      : t(`common.categories.${group}`);
  const bars = listDayBars(period, metric);
  const statistics = computeMetricStatistics(period, metric);
  const nutritionType = getNutritionType(metric);
  const targetMl = getTargetStatus(period.days[0]!, metric)?.targetMl ?? null;
  const formatNumber = (value: number): string =>
    formatMetricNumber(value, metric, localization);

  return (
    <Card>
      <MetricHeadline
        name={name}
        metric={metric}
        period={period}
        statistics={statistics}
        onGuidePress={onGuidePress}
      />
      {availableMetrics.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('charts.quantity')}
          options={availableMetrics.map(value => ({
            value,
            label: t(`charts.quantities.${getQuantityKey(value)}`),
          }))}
          value={metric}
          onChange={onMetricChange}
        />
      )}
      <DailyBarChart
        key={metric}
        bars={bars}
        days={days}
        color={color}
        target={targetMl}
        minAxisValue={metric === 'qol' ? MAX_QOL_SCORE : 0}
        accessibilityLabel={t('charts.chartLabel', { name })}
      />
      <ChartLegend
        items={listBarLegendItems(bars, metric, targetMl, localization)}
        color={color}
      />
      {statistics && (
        <StatisticTiles
          statistics={statistics}
          recordedDayCount={statistics.recordedDayCount}
          rangeDayCount={nutritionType ? null : days.length}
          formatNumber={formatNumber}
        />
      )}
      {nutritionType && (
        <AdherenceTiles
          adherence={computePeriodAdherence(period, nutritionType)}
          onGuidePress={() => onGuidePress('adherence')}
        />
      )}
    </Card>
  );
}
