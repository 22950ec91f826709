import { isWeightSeries } from '../../domain/report/parameterSeries';
import {
  computeAverageWeeklyVolume,
  computeLastWeekTotal,
} from '../../domain/report/weeklyVolume';
import { computeMetricStatistics } from '../../domain/summary/metricStatistics';
import { computePeriodAdherence } from '../../domain/summary/periodSummary';
import { getDatePart } from '../../domain/time/wallClock';
import { formatDateRange } from '../../i18n/text/reportText';
import { html, type Html } from '../document/html';
import type { Section } from '../layout/block.type';
import type { ReportContext } from '../reportContext';

type Tile = { label: string; value: string; caption: string };

const TILE_ROW_HEIGHT_PX = 66;

/** Returns null when a weekly figure would be an extrapolation. */
function createWeeklyVolumeTile(
  averageCaption: string,
  context: ReportContext,
): Tile | null {
  const { t, format, period, previousPeriod } = context;
  const formatLitres = (volumeMl: number): string => format.litres(volumeMl, 1);

  const averageMl = computeAverageWeeklyVolume(period);
  if (averageMl !== null) {
    return {
      label: t('report.pdf.tiles.perWeek'),
      value: formatLitres(averageMl),
      caption: averageCaption,
    };
  }
  const lastWeek = computeLastWeekTotal(period, previousPeriod);
  if (lastWeek === null) {
    return null;
  }
  const volume = formatLitres(lastWeek.volumeMl);
  return {
    label: t('report.pdf.tiles.inOneWeek'),
    value: lastWeek.isPartial
      ? t('report.pdf.tiles.atLeast', { volume })
      : volume,
    caption: formatDateRange(lastWeek.range, context, format.shortDate),
  };
}

function createVolumeTile(
  type: 'PN' | 'EN',
  context: ReportContext,
): Tile | null {
  const { t, format, period } = context;
  const statistics = computeMetricStatistics(period, type);
  if (statistics === null) {
    return null;
  }
  const caption = t('report.pdf.tiles.averageOver', {
    count: statistics.dayCount,
  });
  const weeklyTile =
    type === 'PN' ? createWeeklyVolumeTile(caption, context) : null;
  return (
    weeklyTile ?? {
      label: t('report.pdf.tiles.perDay', {
        type: t(`report.pdf.abbreviations.${type}`),
      }),
      value: format.volume(statistics.average),
      caption,
    }
  );
}

function listNutritionTiles(type: 'PN' | 'EN', context: ReportContext): Tile[] {
  const { t, format, period } = context;
  const { adherencePercent, recordedCount, unrecordedCount } =
    computePeriodAdherence(period, type);
  const expectedCount = recordedCount + unrecordedCount;
  if (expectedCount === 0) {
    return [];
  }
  return [
    createVolumeTile(type, context),
    adherencePercent === null
      ? null
      : {
          label: t('report.pdf.tiles.adherence', {
            type: t(`report.pdf.abbreviations.${type}`),
          }),
          value: format.percent(adherencePercent),
          caption: t('report.pdf.tiles.onRecordedDays'),
        },
    {
      label: t(`report.pdf.tiles.recorded.${type}`),
      value: t('report.pdf.tiles.fraction', {
        part: recordedCount,
        total: expectedCount,
      }),
      caption: t('report.pdf.unrecordedCount', { count: unrecordedCount }),
    },
  ].filter(tile => tile !== null);
}

function createWeightTile({
  t,
  format,
  parameterSeries,
  formatDate,
}: ReportContext): Tile | null {
  const values = parameterSeries.find(isWeightSeries)?.values;
  if (!values) {
    return null;
  }
  const first = values[0]!;
  const last = values[values.length - 1]!;
  return first === last
    ? {
        label: t('parameters.presets.weight'),
        value: format.quantity(last.value, 'kg'),
        caption: formatDate(getDatePart(last.at)),
      }
    : {
        label: t('report.pdf.tiles.weightChange'),
        value: `${format.signedNumber(last.value - first.value)}\u00a0kg`,
        caption: t('report.pdf.tiles.firstWeight', {
          weight: format.quantity(first.value, 'kg'),
          date: formatDate(getDatePart(first.at)),
        }),
      };
}

function renderTile({ label, value, caption }: Tile): Html {
  return html`<div class="tile">
    <p class="small strong">${label}</p>
    <strong>${value}</strong>
    <p class="small">${caption}</p>
  </div>`;
}

function renderTileRows(rows: Tile[][]): Html {
  const columnCount = Math.max(...rows.map(row => row.length));
  return html`<div class="tile-rows" style="flex: ${columnCount}">
    ${rows.map(row => html`<div>${row.map(renderTile)}</div>`)}
  </div>`;
}

/** Each nutrition type has a row, and the weight tile spans the rows. */
export function createKeyFigures(context: ReportContext): Section {
  const { includesSection } = context;
  const types = includesSection('nutrition') ? (['PN', 'EN'] as const) : [];
  const rows = types
    .map(type => listNutritionTiles(type, context))
    .filter(row => row.length > 0);
  const weightTile = includesSection('parameters') && createWeightTile(context);
  if (rows.length === 0 && !weightTile) {
    return { contents: [] };
  }
  const heightPx = Math.max(1, rows.length) * TILE_ROW_HEIGHT_PX;
  const content = html`<div class="tiles" style="height: ${heightPx}px">
    ${rows.length > 0 && renderTileRows(rows)}
    ${weightTile && renderTile(weightTile)}
  </div>`;
  return { contents: [{ heightPx, content }] };
}
