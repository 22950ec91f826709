import { desc } from 'drizzle-orm';
import type { Report } from '../../domain/entities/report';
import type { Connection } from '../database';
import { deleteRecord, ROW_ID } from '../queryHelpers';
import { reports } from '../schema/reports.schema';

/** Returns the newest first. */
export async function listReports(connection: Connection): Promise<Report[]> {
  return connection.select().from(reports).orderBy(desc(ROW_ID));
}

export async function insertReport(
  connection: Connection,
  report: Report,
): Promise<Report> {
  await connection.insert(reports).values(report);
  return report;
}

export function deleteReport(
  connection: Connection,
  id: string,
): Promise<void> {
  return deleteRecord(connection, reports, id);
}
