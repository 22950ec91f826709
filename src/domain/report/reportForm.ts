import { z } from 'zod';
import { REPORT_SECTIONS, type ReportSection } from '../entities/report';
import { localDateSchema, longTextSchema } from '../entities/valueSchemas';
import { createTextField } from '../form/formFields';
import {
  createRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import {
  DEFAULT_REPORT_SECTIONS,
  findRangeError,
  type ReportOptions,
} from './reportOptions';

export const PRESET_DAY_COUNTS = [7, 30, 90] as const;
const DEFAULT_DAY_COUNT = 30;

/** These sections list records of the other selected sections, so alone they are empty. */
const DEPENDENT_SECTIONS: ReportSection[] = ['outOfRange', 'notes'];

const fieldsSchema = z.object({
  period: z.literal(['lastAppointment', ...PRESET_DAY_COUNTS, 'custom']),
  from: localDateSchema,
  to: localDateSchema,
  sections: z
    .array(z.enum(REPORT_SECTIONS))
    .refine(
      sections =>
        sections.some(section => !DEPENDENT_SECTIONS.includes(section)),
      'report.errors.noSection',
    ),
  questions: createTextField(longTextSchema.nullable()),
});

export type ReportFormValues = z.input<typeof fieldsSchema>;

/** The dates that the period presets are relative to. */
export type ReferenceDates = {
  today: LocalDate;
  lastAppointmentDate: LocalDate | null;
};

export function resolveReportRange(
  { period, from, to }: Pick<ReportFormValues, 'period' | 'from' | 'to'>,
  { today, lastAppointmentDate }: ReferenceDates,
): DateRange {
  switch (period) {
    case 'custom':
      return { from, to };
    case 'lastAppointment':
      return { from: lastAppointmentDate ?? from, to: today };
    default:
      return createRangeEndingOn(today, period);
  }
}

export function getDefaultReportFormValues(today: LocalDate): ReportFormValues {
  return {
    period: DEFAULT_DAY_COUNT,
    ...createRangeEndingOn(today, DEFAULT_DAY_COUNT),
    sections: DEFAULT_REPORT_SECTIONS,
    questions: '',
  };
}

export function createReportFormSchema(
  referenceDates: ReferenceDates,
): z.ZodType<ReportOptions, ReportFormValues> {
  return fieldsSchema.transform(
    ({ sections, questions, ...period }, context) => {
      const range = resolveReportRange(period, referenceDates);
      const errorCode = findRangeError(range, referenceDates.today);
      if (errorCode !== null) {
        context.addIssue({
          code: 'custom',
          path: ['range'],
          message: `report.errors.${errorCode}`,
        });
      }
      return { range, sections, questions };
    },
  );
}
