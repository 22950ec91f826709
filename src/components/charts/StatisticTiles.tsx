import type { ReactElement } from 'react';
import type { Statistics } from '../../domain/summary/metricStatistics';
import { useLocalization } from '../../hooks/useLocalization';
import { StatTile, StatTileRow } from '../StatTile';

type Props = {
  statistics: Statistics;
  recordedDayCount: number;
  /** Null for nutrition, whose days off would read as missing records. */
  rangeDayCount: number | null;
  formatNumber(value: number): string;
};

export function StatisticTiles({
  statistics,
  recordedDayCount,
  rangeDayCount,
  formatNumber,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <StatTileRow>
      <StatTile
        label={t('charts.tiles.lowest')}
        value={formatNumber(statistics.lowest)}
      />
      <StatTile
        label={t('charts.tiles.highest')}
        value={formatNumber(statistics.highest)}
      />
      <StatTile
        label={t('charts.tiles.recorded')}
        value={
          rangeDayCount === null
            ? t('charts.tiles.recordedDays', { count: recordedDayCount })
            : t('charts.fraction', {
                part: recordedDayCount,
                total: rangeDayCount,
              })
        }
      />
    </StatTileRow>
  );
}
