import type { Connection } from '../database';
import { photos } from '../schema/photos.schema';
import { reports } from '../schema/reports.schema';

export async function listReferencedFileUris(
  connection: Connection,
): Promise<string[]> {
  const rows = await connection
    .select({ fileUri: photos.fileUri })
    .from(photos)
    .unionAll(connection.select({ fileUri: reports.fileUri }).from(reports));
  return rows.map(row => row.fileUri);
}

export function listPhotoFiles(
  connection: Connection,
): Promise<{ id: string; fileUri: string }[]> {
  return connection
    .select({ id: photos.id, fileUri: photos.fileUri })
    .from(photos);
}
