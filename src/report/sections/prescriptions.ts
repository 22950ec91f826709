import type { Prescription } from '../../domain/entities/prescription';
import { listEffectivePrescriptions } from '../../domain/prescriptions/prescriptionSchedule';
import { joinDetails } from '../../helpers/text.helper';
import {
  formatPrescriptionDays,
  formatPrescriptionDoses,
  formatPrescriptionHours,
} from '../../i18n/text/prescriptionText';
import type { Section, Table } from '../layout/block.type';
import { createTable } from '../layout/createTable';
import type { ReportContext } from '../reportContext';

function createPrescriptionTable(
  prescriptions: Prescription[],
  context: ReportContext,
): Table | null {
  const { t, format, widthPx } = context;
  return createTable(
    prescriptions,
    [
      {
        label: t('report.pdf.prescriptions.product'),
        isText: true,
        getCell: ({ product, type }) =>
          `${product} (${t(`report.pdf.abbreviations.${type}`)})`,
      },
      {
        label: t('report.pdf.prescriptions.days'),
        getCell: row => formatPrescriptionDays(row, context),
      },
      {
        label: t('report.pdf.prescriptions.hours'),
        getCell: row =>
          joinDetails([
            formatPrescriptionHours(row, context),
            formatPrescriptionDoses(row, context),
          ]) || null,
      },
      {
        label: t('report.pdf.prescriptions.volume'),
        getCell: ({ volumeMl }) => format.volume(volumeMl),
      },
      {
        label: t('report.pdf.prescriptions.energy'),
        getCell: ({ kcal }) => (kcal === null ? null : format.kcal(kcal)),
      },
      {
        label: t('report.pdf.prescriptions.since'),
        getCell: ({ startDate }) => format.shortDateWithYear(startDate),
      },
      {
        label: t('report.pdf.prescriptions.until'),
        getCell: ({ endDate }) => endDate && format.shortDateWithYear(endDate),
      },
    ],
    widthPx,
  );
}

/** `current` holds those effective on the range's last day, and `ended` the others of the range. */
export function createPrescriptionSections(context: ReportContext): {
  current: Section;
  ended: Section;
} {
  const { t, format, prescriptions, range, today } = context;
  const current = listEffectivePrescriptions(prescriptions, range.to, today);
  const ended = prescriptions.filter(
    prescription => !current.includes(prescription),
  );
  return {
    current: {
      title:
        range.to === today
          ? t('report.pdf.prescriptions.currentTitle')
          : t('report.pdf.prescriptions.datedTitle', {
              date: format.dateWithYear(range.to),
            }),
      contents: [createPrescriptionTable(current, context)],
    },
    ended: {
      title: t('report.pdf.prescriptions.endedTitle'),
      contents: [createPrescriptionTable(ended, context)],
    },
  };
}
