import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EntryTemplate } from '../../domain/diary/quickAdd';
import { INTAKE_OUTPUT_KINDS } from '../../domain/entities/category';
import {
  COLLECTION_DURATIONS_HOURS,
  type CollectionPeriod,
} from '../../domain/entities/collectionPeriod';
import { NAPPY_CONTENTS } from '../../domain/entities/intakeOutput';
import { QOL_DIMENSIONS } from '../../domain/entities/qolEntry';
import {
  checkOneOf,
  checkRange,
  checkVolume,
  extractDatePart,
} from './constraints';

export const intakeOutputs = sqliteTable(
  'intake_outputs',
  {
    id: text('id').primaryKey(),
    kind: text('kind', { enum: INTAKE_OUTPUT_KINDS }).notNull(),
    at: text('at').notNull(),
    date: text('date')
      .notNull()
      .generatedAlwaysAs(extractDatePart('at'), { mode: 'stored' }),
    volumeMl: integer('volume_ml'),
    drinkType: text('drink_type'),
    bristol: integer('bristol'),
    nappyContent: text('nappy_content', { enum: NAPPY_CONTENTS }),
    nappyWeightG: integer('nappy_weight_g'),
    nappyDryWeightG: integer('nappy_dry_weight_g'),
    notes: text('notes'),
  },
  table => [
    // Covers the daily subtotals query, which then needs neither a row lookup nor a sort.
    index('intake_outputs_date').on(
      table.date,
      table.kind,
      table.drinkType,
      table.nappyContent,
      table.volumeMl,
    ),
    checkOneOf(table.kind, INTAKE_OUTPUT_KINDS),
    checkOneOf(table.nappyContent, NAPPY_CONTENTS),
    checkVolume(table.volumeMl),
    checkRange(table.bristol, 1, 7),
  ],
);

/** Has at most one row: the entry templates that the quick-add buttons of `date` come from. */
export const quickAddSnapshots = sqliteTable('quick_add_snapshots', {
  id: integer('id').primaryKey(),
  date: text('date').notNull(),
  templates: text('templates', { mode: 'json' })
    .$type<EntryTemplate[]>()
    .notNull(),
});

export const qolEntries = sqliteTable(
  'qol_entries',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull().unique(),
    fatigue: integer('fatigue').notNull(),
    pain: integer('pain').notNull(),
    sleep: integer('sleep').notNull(),
    mood: integer('mood').notNull(),
    social: integer('social').notNull(),
    score: integer('score').notNull(),
    notes: text('notes'),
  },
  table => [
    ...QOL_DIMENSIONS.map(dimension => checkRange(table[dimension], 1, 5)),
    checkRange(table.score, 0, 100),
  ],
);

export const collectionPeriods = sqliteTable(
  'collection_periods',
  {
    id: text('id').primaryKey(),
    startAt: text('start_at').notNull(),
    durationHours: integer('duration_hours')
      .$type<CollectionPeriod['durationHours']>()
      .notNull(),
  },
  table => [
    index('collection_periods_start_at').on(table.startAt),
    checkOneOf(table.durationHours, COLLECTION_DURATIONS_HOURS),
  ],
);
