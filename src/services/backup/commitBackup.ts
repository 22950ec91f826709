import { limitEndDate } from '../../domain/backup/recordStatuses';
import type { DiaryRecords } from '../../domain/entities/diaryRecords';
import type { Photo } from '../../domain/entities/photo';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import {
  createProgressCounter,
  scaleProgress,
} from '../../helpers/progress.helper';
import { replaceAllRecords } from '../../storage/repositories/diaryRecords.repository';
import type { ProgressListener } from '../../types/files.type';
import type { ServiceContext } from '../serviceContext';
import type { FileImporter } from '../storedFiles.service';
import { assignPresetKeys } from './assignPresetKeys';
import type { StagedBackup } from './stageBackup';

function normalizeRecords(
  { records, exportedAt }: StagedBackup,
  today: LocalDate,
): DiaryRecords {
  const exportDate = exportedAt ? getDatePart(exportedAt) : today;
  const latestEndDate = exportDate < today ? exportDate : today;
  return {
    ...records,
    prescriptions: records.prescriptions.map(prescription =>
      limitEndDate(prescription, latestEndDate),
    ),
    parameters: assignPresetKeys(records.parameters),
  };
}

async function importPhotos(
  { records, rootDirectory }: StagedBackup,
  importFile: FileImporter,
  onProgress: ProgressListener,
): Promise<Photo[]> {
  const advanceProgress = createProgressCounter(
    records.photos.length,
    onProgress,
  );
  const photos: Photo[] = [];
  for (const photo of records.photos) {
    const stagedPath = `${rootDirectory}/${photo.fileUri}`;
    photos.push({ ...photo, fileUri: await importFile(stagedPath, 'photos') });
    await advanceProgress(1);
  }
  return photos;
}

/** Moves the photos in under new names, then replaces every record in one transaction. */
export async function commitBackup(
  { database, getToday }: ServiceContext,
  backup: StagedBackup,
  importFile: FileImporter,
  onProgress: ProgressListener,
): Promise<void> {
  const records = {
    ...normalizeRecords(backup, getToday()),
    photos: await importPhotos(
      backup,
      importFile,
      scaleProgress(onProgress, 0, 0.2),
    ),
  };
  const advanceProgress = createProgressCounter(
    Object.values(records).flat().length,
    scaleProgress(onProgress, 0.2, 1),
  );
  await database.runTransaction(connection =>
    replaceAllRecords(connection, records, advanceProgress),
  );
}
