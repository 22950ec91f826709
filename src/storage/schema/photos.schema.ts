import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { checkMinimum, extractDatePart } from './constraints';

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    fileUri: text('file_uri').notNull(),
    takenAt: text('taken_at').notNull(),
    date: text('date')
      .notNull()
      .generatedAlwaysAs(extractDatePart('taken_at'), { mode: 'stored' }),
    caption: text('caption'),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
  },
  table => [
    index('photos_date').on(table.date),
    checkMinimum(table.width, 1),
    checkMinimum(table.height, 1),
  ],
);
