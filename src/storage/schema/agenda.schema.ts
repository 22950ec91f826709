import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {
  EVENT_KINDS,
  EVENT_SUGGESTION_KEYS,
  OUTCOME_STATUSES,
  REPEAT_RULES,
} from '../../domain/entities/event';
import type { ReminderTarget } from '../../domain/entities/reminderTarget';
import { checkMinimum, checkOneOf } from './constraints';

export const events = sqliteTable(
  'events',
  {
    id: text('id').primaryKey(),
    kind: text('kind', { enum: EVENT_KINDS }).notNull(),
    title: text('title').notNull(),
    at: text('at').notNull(),
    place: text('place'),
    repeat: text('repeat', { enum: REPEAT_RULES }).notNull(),
    repeatIntervalDays: integer('repeat_interval_days'),
    repeatWeekdays: text('repeat_weekdays', { mode: 'json' }).$type<number[]>(),
    endDate: text('end_date'),
    reminderMin: integer('reminder_min'),
    notificationIds: text('notification_ids', { mode: 'json' })
      .$type<string[]>()
      .notNull(),
    suggestionKey: text('suggestion_key', { enum: EVENT_SUGGESTION_KEYS }),
    notes: text('notes'),
  },
  table => [
    index('events_repeat_at').on(table.repeat, table.at),
    index('events_with_notifications')
      .on(table.id)
      .where(sql`notification_ids <> '[]'`),
    checkOneOf(table.kind, EVENT_KINDS),
    checkOneOf(table.repeat, REPEAT_RULES),
    checkMinimum(table.repeatIntervalDays, 1),
    checkMinimum(table.reminderMin, 0),
  ],
);

export const eventOutcomes = sqliteTable(
  'event_outcomes',
  {
    eventId: text('event_id')
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    occurrenceAt: text('occurrence_at').notNull(),
    status: text('status', { enum: OUTCOME_STATUSES }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.eventId, table.occurrenceAt] }),
    index('event_outcomes_occurrence_at').on(table.occurrenceAt),
    checkOneOf(table.status, OUTCOME_STATUSES),
  ],
);

export const snoozes = sqliteTable('snoozes', {
  id: text('id').primaryKey(),
  target: text('target', { mode: 'json' }).$type<ReminderTarget>().notNull(),
  /** Milliseconds since the epoch. */
  fireAt: integer('fire_at').notNull(),
});
