import { sumVolumeTotals } from '../../domain/summary/intakeOutputTotals';
import { groupByKey, sumNumbers } from '../../helpers/array.helper';
import { formatDrinkName } from '../../i18n/text/intakeOutputText';
import type { Section } from '../layout/block.type';
import { createTable } from '../layout/createTable';
import type { ReportContext } from '../reportContext';

export function createDrinksByTypeSection({
  t,
  format,
  period,
  widthPx,
}: ReportContext): Section {
  const subtotals = period.days
    .flatMap(day => day.subtotals)
    .filter(({ kind }) => kind === 'drink');
  // A day has one subtotal for each drink type.
  const rows = [...groupByKey(subtotals, subtotal => subtotal.drinkType)]
    .map(([drinkType, dailySubtotals]) => ({
      name: formatDrinkName(drinkType, t),
      dayCount: dailySubtotals.length,
      volumeMl: sumVolumeTotals(dailySubtotals).volumeMl ?? 0,
    }))
    .filter(row => row.volumeMl > 0)
    .sort((left, right) => right.volumeMl - left.volumeMl);
  const totalMl = sumNumbers(rows.map(row => row.volumeMl));

  const table = createTable(
    rows,
    [
      {
        label: t('common.categoriesShort.drink'),
        isText: true,
        getCell: row => row.name,
      },
      {
        label: t('report.pdf.breakdowns.total'),
        getCell: row => format.volume(row.volumeMl),
      },
      {
        label: t('report.pdf.breakdowns.share'),
        getCell: row => format.percent((100 * row.volumeMl) / totalMl),
      },
      {
        label: t('report.pdf.breakdowns.dayCount'),
        getCell: row => `${row.dayCount}`,
      },
    ],
    widthPx,
  );
  return { title: t('report.pdf.breakdowns.drinksTitle'), contents: [table] };
}

export function createBristolSection({
  t,
  format,
  bristolCounts,
  widthPx,
}: ReportContext): Section {
  const totalCount = sumNumbers(bristolCounts.map(row => row.stoolCount));
  const table = createTable(
    bristolCounts,
    [
      {
        label: t('report.pdf.breakdowns.bristolScale'),
        isText: true,
        getCell: ({ bristol }) =>
          t('report.pdf.breakdowns.bristolType', { bristol }),
      },
      {
        label: t('common.categories.stool'),
        getCell: row => format.number(row.stoolCount),
      },
      {
        label: t('report.pdf.breakdowns.typedShare'),
        getCell: row => format.percent((100 * row.stoolCount) / totalCount),
      },
    ],
    widthPx,
  );
  return { title: t('report.pdf.breakdowns.bristolTitle'), contents: [table] };
}
