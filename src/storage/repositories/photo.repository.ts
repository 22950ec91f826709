import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  lt,
  lte,
  sql,
} from 'drizzle-orm';
import type {
  Photo,
  PhotoDetails,
  PhotoWithAdjacentIds,
} from '../../domain/entities/photo';
import type { DateRange } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import type { Connection } from '../database';
import {
  deleteRecord,
  findTimestampedRecord,
  isInRange,
  toEpochSeconds,
} from '../queryHelpers';
import { photos } from '../schema/photos.schema';

const { date: dateColumn, ...photoColumns } = getTableColumns(photos);

const ASCENDING_ORDER = [dateColumn, toEpochSeconds(photos.takenAt), photos.id];
const DESCENDING_ORDER = ASCENDING_ORDER.map(desc);

export function findPhoto(
  connection: Connection,
  id: string,
): Promise<Photo | null> {
  return findTimestampedRecord(connection, photos, id);
}

/** Returns the newest photo first. */
export async function listLatestPhotos(
  connection: Connection,
  limit: number,
): Promise<Photo[]> {
  // SQLite does not use the date index for the three-part order unless the date has a bound.
  const latestDates = connection
    .select({ date: dateColumn })
    .from(photos)
    .orderBy(desc(dateColumn))
    .limit(limit);
  return connection
    .select(photoColumns)
    .from(photos)
    .where(inArray(dateColumn, latestDates))
    .orderBy(...DESCENDING_ORDER)
    .limit(limit);
}

/** Returns the oldest photo first. */
export async function listPhotosInRange(
  connection: Connection,
  range: DateRange,
): Promise<Photo[]> {
  return connection
    .select(photoColumns)
    .from(photos)
    .where(isInRange(dateColumn, range))
    .orderBy(...ASCENDING_ORDER);
}

/** Returns the oldest photo first. */
export async function listPhotosByIds(
  connection: Connection,
  ids: string[],
): Promise<Photo[]> {
  return connection
    .select(photoColumns)
    .from(photos)
    .where(inArray(photos.id, ids))
    .orderBy(...ASCENDING_ORDER);
}

export async function countPhotosInRange(
  connection: Connection,
  range: DateRange,
): Promise<number> {
  const [row] = await connection
    .select({ photoCount: count() })
    .from(photos)
    .where(isInRange(dateColumn, range));
  return row?.photoCount ?? 0;
}

export async function findPhotoWithAdjacentIds(
  connection: Connection,
  id: string,
): Promise<PhotoWithAdjacentIds | null> {
  const photo = await findPhoto(connection, id);
  if (!photo) {
    return null;
  }
  const date = getDatePart(photo.takenAt);
  const rowSortKey = sql`(${sql.join(ASCENDING_ORDER, sql`, `)})`;
  const photoSortKey = sql`(${date}, unixepoch(${photo.takenAt}), ${id})`;

  // The conditions on dateColumn alone let SQLite start from the index.
  const [earlier] = await connection
    .select({ id: photos.id })
    .from(photos)
    .where(and(lte(dateColumn, date), lt(rowSortKey, photoSortKey)))
    .orderBy(...DESCENDING_ORDER)
    .limit(1);
  const [later] = await connection
    .select({ id: photos.id })
    .from(photos)
    .where(and(gte(dateColumn, date), gt(rowSortKey, photoSortKey)))
    .orderBy(...ASCENDING_ORDER)
    .limit(1);
  return { photo, earlierId: earlier?.id ?? null, laterId: later?.id ?? null };
}

export async function insertPhoto(
  connection: Connection,
  photo: Photo,
): Promise<void> {
  await connection.insert(photos).values(photo);
}

export async function updatePhoto(
  connection: Connection,
  { id, takenAt, caption }: PhotoDetails,
): Promise<void> {
  await connection
    .update(photos)
    .set({ takenAt, caption })
    .where(eq(photos.id, id));
}

export function deletePhoto(connection: Connection, id: string): Promise<void> {
  return deleteRecord(connection, photos, id);
}
