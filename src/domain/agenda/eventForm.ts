import { addMinutes } from 'date-fns/addMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';
import { type AgendaEvent, agendaEventSchema } from '../entities/event';
import { clockTimeSchema, localDateSchema } from '../entities/valueSchemas';
import { createTextField, createWholeNumberField } from '../form/formFields';
import { getWeekday, type LocalDate, toLocalDate } from '../time/localDate';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  toClockTime,
} from '../time/wallClock';
import type { EventValues } from './eventChange';
import type { Occurrence } from './occurrences';
import {
  findNextOccurrenceTime,
  findPreviousOccurrenceTime,
  getIntervalDays,
  getRepeatWeekdays,
} from './recurrence';

/** `interval` is stored as `daily` with `repeatIntervalDays`. */
export const REPEAT_CHOICES = ['none', 'daily', 'weekly', 'interval'] as const;

export type EventFormValues = Pick<
  AgendaEvent,
  'kind' | 'title' | 'suggestionKey'
> & {
  place: string;
  date: string;
  time: string;
  repeat: (typeof REPEAT_CHOICES)[number];
  intervalDays: string;
  repeatWeekdays: number[];
  endDate: string;
  reminderMin: string;
  notes: string;
};

const DEFAULT_REMINDER_MIN = 30;
const DEFAULT_INTERVAL_DAYS = 2;

const { shape } = agendaEventSchema;

const fieldsSchema = z.object({
  kind: shape.kind,
  suggestionKey: shape.suggestionKey,
  title: createTextField(shape.title),
  place: createTextField(shape.place),
  date: createTextField(localDateSchema),
  time: createTextField(clockTimeSchema),
  repeat: z.enum(REPEAT_CHOICES),
  intervalDays: createWholeNumberField(
    shape.repeatIntervalDays.unwrap().unwrap(),
  ),
  repeatWeekdays: shape.repeatWeekdays,
  endDate: createTextField(shape.endDate),
  reminderMin: createWholeNumberField(shape.reminderMin),
  notes: createTextField(shape.notes),
});

/** A field that the repeat choice hides is neither validated nor stored. */
function resetHiddenFields(
  values: EventFormValues,
): z.input<typeof fieldsSchema> {
  const { repeat } = values;
  return {
    ...values,
    intervalDays: repeat === 'interval' ? values.intervalDays : '1',
    repeatWeekdays: repeat === 'weekly' ? values.repeatWeekdays : null,
    endDate: repeat === 'none' ? '' : values.endDate,
  };
}

function toEventValues({
  date,
  time,
  repeat,
  intervalDays,
  ...fields
}: z.output<typeof fieldsSchema>): EventValues {
  return {
    ...fields,
    at: joinDateAndTime(date, time),
    repeat: repeat === 'interval' ? 'daily' : repeat,
    repeatIntervalDays: intervalDays === 1 ? null : intervalDays,
  };
}

export const eventFormSchema: z.ZodType<EventValues, EventFormValues> = z
  .custom<EventFormValues>()
  .transform(resetHiddenFields)
  .pipe(fieldsSchema)
  .transform(toEventValues)
  .refine(({ at, endDate }) => endDate === null || endDate >= getDatePart(at), {
    path: ['endDate'],
    error: 'validation.endBeforeStart',
    abort: true,
  })
  .refine(
    values => findNextOccurrenceTime(values, getDatePart(values.at)) !== null,
    {
      path: ['endDate'],
      error: 'agenda.form.noOccurrence',
    },
  );

/** The occurrences before `edited` stay, so the changed series must start after them. */
export function createEditFormSchema(
  edited: Occurrence,
): typeof eventFormSchema {
  const previousAt = findPreviousOccurrenceTime(edited.event, edited.at);
  return eventFormSchema.refine(
    ({ at }) =>
      previousAt === null || getDatePart(at) > getDatePart(previousAt),
    { path: ['date'], error: 'agenda.form.overlapsPrevious' },
  );
}

/** The time is the first full hour whose default reminder is still ahead. */
export function getNewEventFormValues(
  now: Date,
  chosenDate?: LocalDate,
): EventFormValues {
  const start = startOfHour(addMinutes(now, 60 + DEFAULT_REMINDER_MIN));
  const date =
    chosenDate && chosenDate !== toLocalDate(now)
      ? chosenDate
      : toLocalDate(start);
  return {
    kind: 'appointment',
    suggestionKey: null,
    title: '',
    place: '',
    date,
    time: toClockTime(start),
    repeat: 'none',
    intervalDays: String(DEFAULT_INTERVAL_DAYS),
    repeatWeekdays: [getWeekday(date)],
    endDate: '',
    reminderMin: String(DEFAULT_REMINDER_MIN),
    notes: '',
  };
}

export function getEditFormValues({ event, at }: Occurrence): EventFormValues {
  const hasInterval = event.repeat === 'daily' && getIntervalDays(event) > 1;
  return {
    kind: event.kind,
    suggestionKey: event.suggestionKey,
    title: event.title,
    place: event.place ?? '',
    date: getDatePart(at),
    time: getTimePart(at),
    repeat: hasInterval ? 'interval' : event.repeat,
    intervalDays: String(
      hasInterval ? getIntervalDays(event) : DEFAULT_INTERVAL_DAYS,
    ),
    repeatWeekdays: getRepeatWeekdays({ ...event, at }),
    endDate: event.endDate ?? '',
    reminderMin: String(event.reminderMin ?? ''),
    notes: event.notes ?? '',
  };
}
