import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { PARAMETER_PRESET_KEYS } from '../../domain/entities/parameter';
import { checkOneOf, extractDatePart } from './constraints';

export const parameters = sqliteTable(
  'parameters',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    unit: text('unit').notNull(),
    low: real('low'),
    high: real('high'),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    presetKey: text('preset_key', { enum: PARAMETER_PRESET_KEYS }).unique(),
  },
  table => [checkOneOf(table.presetKey, PARAMETER_PRESET_KEYS)],
);

export const parameterValues = sqliteTable(
  'parameter_values',
  {
    id: text('id').primaryKey(),
    parameterId: text('parameter_id')
      .notNull()
      .references(() => parameters.id),
    at: text('at').notNull(),
    date: text('date')
      .notNull()
      .generatedAlwaysAs(extractDatePart('at'), { mode: 'stored' }),
    value: real('value').notNull(),
  },
  table => [
    index('parameter_values_date').on(table.date),
    index('parameter_values_parameter_date').on(table.parameterId, table.date),
  ],
);
