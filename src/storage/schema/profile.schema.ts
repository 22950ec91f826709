import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Category } from '../../domain/entities/category';
import { checkMinimum } from './constraints';

export const profiles = sqliteTable(
  'profiles',
  {
    id: text('id').primaryKey(),
    alias: text('alias').notNull(),
    birthDate: text('birth_date'),
    weightKg: real('weight_kg'),
    heightCm: real('height_cm'),
    diagnosis: text('diagnosis'),
    doctorName: text('doctor_name'),
    doctorNotes: text('doctor_notes'),
    usesPN: integer('uses_pn', { mode: 'boolean' }).notNull(),
    usesEN: integer('uses_en', { mode: 'boolean' }).notNull(),
    enabledCategories: text('enabled_categories', { mode: 'json' })
      .$type<Category[]>()
      .notNull(),
    createdAt: text('created_at').notNull(),
    nappyDryWeightG: integer('nappy_dry_weight_g'),
    minUrineMl: integer('min_urine_ml'),
    maxStoolMl: integer('max_stool_ml'),
    maxOtherDrinksMl: integer('max_other_drinks_ml'),
    bowelAnatomy: text('bowel_anatomy'),
    lineAndTube: text('line_and_tube'),
    allergies: text('allergies'),
    teamPhone: text('team_phone'),
    teamInstructions: text('team_instructions'),
  },
  table => [checkMinimum(table.weightKg, 0), checkMinimum(table.heightCm, 0)],
);
