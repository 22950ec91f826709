import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { DiaryRecords } from '../../domain/entities/diaryRecords';
import { splitIntoChunks } from '../../helpers/array.helper';
import type { Connection } from '../database';
import { eventOutcomes, events } from '../schema/agenda.schema';
import {
  collectionPeriods,
  intakeOutputs,
  qolEntries,
} from '../schema/diary.schema';
import {
  activeInfusions,
  nutritionEntries,
  prescriptions,
} from '../schema/nutrition.schema';
import { parameters, parameterValues } from '../schema/parameters.schema';
import { photos } from '../schema/photos.schema';
import { profiles } from '../schema/profile.schema';

const INSERT_CHUNK_SIZE = 500;

/** A table precedes the tables that reference it. */
const RECORD_TABLES: [keyof DiaryRecords, SQLiteTable][] = [
  ['profile', profiles],
  ['prescriptions', prescriptions],
  ['nutritionEntries', nutritionEntries],
  ['activeInfusions', activeInfusions],
  ['intakeOutputs', intakeOutputs],
  ['qolEntries', qolEntries],
  ['parameters', parameters],
  ['parameterValues', parameterValues],
  ['events', events],
  ['eventOutcomes', eventOutcomes],
  ['collectionPeriods', collectionPeriods],
  ['photos', photos],
];

/** A collection that `records` omits ends up empty. */
export async function replaceAllRecords(
  connection: Connection,
  records: Partial<DiaryRecords>,
): Promise<void> {
  for (const [, table] of [...RECORD_TABLES].reverse()) {
    await connection.delete(table);
  }
  for (const [key, table] of RECORD_TABLES) {
    const rows: object[] = [records[key] ?? []].flat();
    for (const chunk of splitIntoChunks(rows, INSERT_CHUNK_SIZE)) {
      await connection.insert(table).values(chunk);
    }
  }
}
