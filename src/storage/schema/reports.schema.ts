import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ReportSection } from '../../domain/entities/report';

export const reports = sqliteTable('reports', {
  id: text('id').primaryKey(),
  from: text('from_date').notNull(),
  to: text('to_date').notNull(),
  sections: text('sections', { mode: 'json' })
    .$type<ReportSection[]>()
    .notNull(),
  createdAt: text('created_at').notNull(),
  /** Relative to the app's data directory. */
  fileUri: text('file_uri').notNull(),
});
