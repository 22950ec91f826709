import type { DayBar } from '../../domain/charts/dayBar';
import type { DailyMetric } from '../../domain/summary/dailyMetrics';
import type { Localization } from '../../i18n/localization';
import type { LegendItem } from './ChartLegend';

/** Returns the key of the texts that name the solid and the pale part of a bar. */
function getPartsKey(
  metric: DailyMetric,
): 'nutrition' | 'drink' | 'urine' | 'stool' {
  return metric === 'drink' || metric === 'urine' || metric === 'stool'
    ? metric
    : 'nutrition';
}

/** Explains only the marks that the chart shows. */
export function listBarLegendItems(
  bars: DayBar[],
  metric: DailyMetric,
  targetMl: number | null,
  { t, format }: Localization,
): LegendItem[] {
  const items: LegendItem[] = [];
  const partsKey = getPartsKey(metric);

  if (bars.some(bar => bar.backgroundValue !== null)) {
    if (bars.some(bar => bar.value !== null)) {
      items.push({
        symbol: 'solid',
        label: t(`charts.legend.${partsKey}.solid`),
      });
    }
    items.push({ symbol: 'pale', label: t(`charts.legend.${partsKey}.pale`) });
  }
  for (const marker of ['skipped', 'notRecorded'] as const) {
    if (bars.some(bar => bar.marker === marker)) {
      items.push({ symbol: marker, label: t(`charts.states.${marker}`) });
    }
  }
  if (bars.some(bar => bar.isPartial)) {
    items.push({ symbol: 'outlined', label: t('charts.legend.partial') });
  }
  if (targetMl !== null && partsKey !== 'nutrition') {
    const label = t(`charts.legend.${partsKey}.target`, {
      volume: format.volume(targetMl),
    });
    items.push({ symbol: 'limit', label });
  }
  const flag = bars.find(bar => bar.flag)?.flag;
  if (flag) {
    items.push({ symbol: 'flaggedBar', label: t(`common.${flag}`) });
  }
  return items;
}
