import { QOL_DIMENSIONS, type QolEntry } from '../../domain/entities/qolEntry';
import { createTrendChart } from '../charts/createTrendChart';
import { createQolTrend } from '../charts/trends';
import type { Section } from '../layout/block.type';
import { type Column, createTable } from '../layout/createTable';
import { createFootnote } from '../layout/textBlocks';
import type { ReportContext } from '../reportContext';
import { createDateColumn } from './commonColumns';

export function createQolSection(context: ReportContext): Section {
  const { t, period, widthPx } = context;
  const entries = period.days.flatMap(day => day.qolEntry ?? []);
  const columns: Column<QolEntry>[] = [
    createDateColumn(context),
    {
      label: t('report.pdf.qol.score'),
      getCell: entry => ({ text: `${entry.score}`, style: 'strong' }),
    },
    ...QOL_DIMENSIONS.map(dimension => ({
      label: t(`diary.qol.dimensions.${dimension}`),
      getCell: (entry: QolEntry) => `${entry[dimension]}`,
    })),
  ];
  return {
    title: t('report.sections.qol'),
    contents: [
      createTrendChart([createQolTrend(context)], context),
      createTable(entries, columns, widthPx),
    ],
    footnote: createFootnote([t('report.pdf.qol.legend')], widthPx),
  };
}
