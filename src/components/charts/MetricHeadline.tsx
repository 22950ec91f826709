import type { ReactElement } from 'react';
import type { GuideTopic } from '../../domain/guide/guideTopics';
import type { DailyMetric } from '../../domain/summary/dailyMetrics';
import {
  countUnknownEnergyDays,
  listZeroFilledDays,
  type MetricStatistics,
} from '../../domain/summary/metricStatistics';
import type { PeriodSummary } from '../../domain/summary/periodSummary';
import { useLocalization } from '../../hooks/useLocalization';
import {
  formatMetricNumber,
  formatMetricPerKg,
  getMetricUnit,
} from '../../i18n/text/metricText';
import type { Translate } from '../../i18n/translation.type';
import { ChartHeadline } from './ChartHeadline';

type Props = {
  name: string;
  metric: DailyMetric;
  period: PeriodSummary;
  statistics: MetricStatistics | null;
  onGuidePress(topic: GuideTopic): void;
};

function formatNoAverageReason(
  period: PeriodSummary,
  metric: DailyMetric,
  t: Translate,
): string | undefined {
  if (metric === 'balance') {
    return t('charts.onlyPartialBalances');
  }
  if (metric === 'urine' || metric === 'stool') {
    return t('charts.onlyNappies');
  }
  const count = countUnknownEnergyDays(period, metric);
  return count > 0 ? t('charts.unknownEnergy', { count }) : undefined;
}

export function MetricHeadline({
  name,
  metric,
  period,
  statistics,
  onGuidePress,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const hasZeroFilledDays = listZeroFilledDays(period, metric).length > 0;
  const topic = metric === 'balance' || metric === 'qol' ? metric : 'averages';
  const average = statistics && {
    value: formatMetricNumber(statistics.average, metric, localization),
    unit: getMetricUnit(metric) || t('charts.perDay'),
    dayCount: statistics.dayCount,
    perKg: formatMetricPerKg(statistics.averagePerKg, metric, localization),
  };

  return (
    <ChartHeadline
      title={t(metric === 'qol' ? 'charts.average' : 'charts.dailyAverage', {
        name,
      })}
      average={average}
      note={hasZeroFilledDays ? t('charts.zeroFilled') : undefined}
      noAverageReason={formatNoAverageReason(period, metric, t)}
      onGuidePress={() => onGuidePress(topic)}
    />
  );
}
