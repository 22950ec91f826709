import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { NUTRITION_TYPES } from '../../domain/entities/category';
import { PRESCRIPTION_STATUSES } from '../../domain/entities/prescription';
import { checkMinimum, checkOneOf, checkVolume } from './constraints';

export const prescriptions = sqliteTable(
  'prescriptions',
  {
    id: text('id').primaryKey(),
    type: text('type', { enum: NUTRITION_TYPES }).notNull(),
    product: text('product').notNull(),
    volumeMl: integer('volume_ml').notNull(),
    kcal: integer('kcal'),
    dosesPerDay: integer('doses_per_day'),
    weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
    hoursStart: text('hours_start'),
    hoursEnd: text('hours_end'),
    reminderMin: integer('reminder_min'),
    startDate: text('start_date').notNull(),
    endDate: text('end_date'),
    status: text('status', { enum: PRESCRIPTION_STATUSES }).notNull(),
  },
  table => [
    checkOneOf(table.type, NUTRITION_TYPES),
    checkOneOf(table.status, PRESCRIPTION_STATUSES),
    checkVolume(table.volumeMl),
    checkMinimum(table.kcal, 0),
    checkMinimum(table.dosesPerDay, 1),
  ],
);

/** Copied from the prescription, with no foreign key, so that they outlive it. */
const copiedPrescriptionColumns = {
  type: text('type', { enum: NUTRITION_TYPES }).notNull(),
  prescriptionId: text('prescription_id'),
  product: text('product').notNull(),
  prescribedMl: integer('prescribed_ml').notNull(),
  prescribedKcal: integer('prescribed_kcal'),
};

export const nutritionEntries = sqliteTable(
  'nutrition_entries',
  {
    id: text('id').primaryKey(),
    ...copiedPrescriptionColumns,
    date: text('date').notNull(),
    givenMl: integer('given_ml').notNull(),
    kcal: integer('kcal'),
    startAt: text('start_at'),
    endAt: text('end_at'),
    rateMlH: real('rate_ml_h'),
    notes: text('notes'),
  },
  table => [
    index('nutrition_entries_date').on(table.date),
    index('nutrition_entries_type_date').on(table.type, table.date),
    checkOneOf(table.type, NUTRITION_TYPES),
    checkVolume(table.prescribedMl),
    checkVolume(table.givenMl),
    checkMinimum(table.kcal, 0),
    checkMinimum(table.rateMlH, 0),
  ],
);

export const activeInfusions = sqliteTable(
  'active_infusions',
  {
    id: text('id').primaryKey(),
    ...copiedPrescriptionColumns,
    startAt: text('start_at').notNull(),
    expectedDurationMin: integer('expected_duration_min'),
  },
  table => [
    checkOneOf(table.type, NUTRITION_TYPES),
    checkVolume(table.prescribedMl),
    checkMinimum(table.expectedDurationMin, 1),
  ],
);
