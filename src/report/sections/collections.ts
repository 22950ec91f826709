import type {
  CollectionMeasure,
  CollectionResult,
} from '../../domain/care/collection';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { formatMeasureName } from '../../i18n/text/collectionText';
import type { Section } from '../layout/block.type';
import { type Column, createTable } from '../layout/createTable';
import type { ReportContext } from '../reportContext';

function listColumns(
  { previousPeriod }: CollectionResult,
  { t, format }: ReportContext,
): Column<CollectionMeasure>[] {
  const formatVolume = (volumeMl: number | null): string | null =>
    volumeMl === null ? null : format.volume(volumeMl);
  const previousDate = previousPeriod
    ? format.shortDateWithYear(getDatePart(previousPeriod.startAt))
    : '';
  return [
    {
      label: '',
      isText: true,
      getCell: measure => formatMeasureName(measure, t),
    },
    {
      label: t('report.pdf.collections.total'),
      getCell: ({ totalMl }) =>
        formatVolume(totalMl) ?? t('care.collection.noVolume'),
    },
    {
      label: t('care.collection.perDay'),
      getCell: ({ perDayMl }) =>
        perDayMl === null
          ? null
          : { text: format.volume(perDayMl), style: 'strong' },
    },
    {
      label: t('report.pdf.collections.previous', { date: previousDate }),
      getCell: row => formatVolume(row.previousPerDayMl),
    },
    {
      label: t('report.pdf.collections.change'),
      getCell: ({ changeMl }) =>
        changeMl === null ? null : format.signedVolume(changeMl),
    },
    {
      label: '',
      isText: true,
      getCell: ({ unmeasuredCount: count }) =>
        count === 0
          ? null
          : {
              text: t('care.collection.unmeasured', { count }),
              style: 'incomplete',
            },
    },
  ];
}

export function createCollectionSections(context: ReportContext): Section[] {
  const { t, format, collectionResults, widthPx } = context;
  return collectionResults.map(result => ({
    title: t('report.pdf.collections.title', {
      hours: result.period.durationHours,
      date: format.dateWithYear(getDatePart(result.period.startAt)),
      time: format.time(getTimePart(result.period.startAt)),
    }),
    contents: [
      createTable(result.measures, listColumns(result, context), widthPx),
    ],
  }));
}
