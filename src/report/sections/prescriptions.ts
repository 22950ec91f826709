import type { Prescription } from '../../domain/entities/prescription';
import { hasSeveralDoses } from '../../domain/nutrition/doses';
import { listEffectivePrescriptions } from '../../domain/prescriptions/prescriptionSchedule';
import { getPrescriptionPhase } from '../../domain/prescriptions/prescriptionOverview';
import { joinDetails } from '../../helpers/text.helper';
import {
  formatPrescriptionDays,
  formatPrescriptionDoses,
  formatPrescriptionHours,
} from '../../i18n/text/prescriptionText';
import type { Section, Table } from '../layout/block.type';
import { createTable } from '../layout/createTable';
import type { ReportContext } from '../reportContext';

/** Beside "4 doses a day", a bare volume would read as the volume of one dose. */
function formatPrescribedVolume(
  prescription: Prescription,
  { t, format }: ReportContext,
): string {
  const volume = format.volume(prescription.volumeMl);
  return hasSeveralDoses(prescription)
    ? t('care.emergency.dailyVolume', { volume })
    : volume;
}

function createPrescriptionTable(
  prescriptions: Prescription[],
  context: ReportContext,
  startLabelKey: 'since' | 'starts' = 'since',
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
        getCell: row => formatPrescribedVolume(row, context),
      },
      {
        label: t('report.pdf.prescriptions.energy'),
        getCell: ({ kcal }) => (kcal === null ? null : format.kcal(kcal)),
      },
      {
        label: t(`report.pdf.prescriptions.${startLabelKey}`),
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

/**
 * `current` holds those effective on the range's last day, and `ended` the others of the range.
 * Without `upcoming`, a prescription that changes tomorrow would read as one that stops today.
 */
export function createPrescriptionSections(context: ReportContext): {
  current: Section;
  upcoming: Section;
  ended: Section;
} {
  const { t, format, prescriptions, range, today } = context;
  const current = listEffectivePrescriptions(prescriptions, range.to, today);
  const ended = prescriptions.filter(
    prescription =>
      prescription.startDate <= range.to && !current.includes(prescription),
  );
  const upcoming = prescriptions.filter(
    prescription =>
      range.to === today &&
      getPrescriptionPhase(prescription, today) === 'upcoming',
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
    upcoming: {
      title: t('report.pdf.prescriptions.upcomingTitle'),
      contents: [createPrescriptionTable(upcoming, context, 'starts')],
    },
    ended: {
      title: t('report.pdf.prescriptions.endedTitle'),
      contents: [createPrescriptionTable(ended, context)],
    },
  };
}
