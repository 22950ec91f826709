import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  longTextSchema,
  makeOptional,
  reminderOffsetSchema,
  shortTextSchema,
  wallClockTimeSchema,
  weekdaysSchema,
} from './valueSchemas';

export const EVENT_KINDS = ['appointment', 'treatment'] as const;
export const REPEAT_RULES = ['none', 'daily', 'weekly'] as const;
export const OUTCOME_STATUSES = ['done', 'skipped'] as const;
export const EVENT_SUGGESTION_KEYS = [
  'fridge',
  'connect',
  'dressing',
  'lineLock',
  'bloodTest',
  'delivery',
  'clinic',
] as const;

/** A single event or a series. Occurrences are computed from it, and only outcomes are stored. */
export const agendaEventSchema = z.object({
  id: idSchema,
  kind: z.enum(EVENT_KINDS),
  title: shortTextSchema,
  /** The start of the series and the time of each occurrence. */
  at: wallClockTimeSchema,
  place: makeOptional(shortTextSchema),
  repeat: z.enum(REPEAT_RULES),
  /** With `daily`: the days between occurrences. Null means 1. */
  repeatIntervalDays: makeOptional(
    z.int('validation.repeatIntervalRange').min(1).max(366),
  ),
  /** With `weekly`: the chosen weekdays. Null means the weekday of `at`. */
  repeatWeekdays: makeOptional(weekdaysSchema.min(1, 'validation.weekdays')),
  endDate: makeOptional(localDateSchema),
  reminderMin: makeOptional(reminderOffsetSchema),
  notificationIds: z.array(z.string()).default([]),
  /** The suggestion that filled the form, which selects the icon. */
  suggestionKey: makeOptional(z.enum(EVENT_SUGGESTION_KEYS)),
  notes: makeOptional(longTextSchema),
});

export type AgendaEvent = z.infer<typeof agendaEventSchema>;

export const eventOutcomeSchema = z.object({
  eventId: idSchema,
  occurrenceAt: wallClockTimeSchema,
  status: z.enum(OUTCOME_STATUSES),
});

export type EventOutcome = z.infer<typeof eventOutcomeSchema>;
