import { subDays } from 'date-fns/subDays';
import type { Photo } from '../src/domain/entities/photo';
import { toTimestamp } from '../src/domain/time/timestamp';
import { getParentDirectory } from '../src/helpers/path.helper';
import { createPreferencesService } from '../src/services/preferences.service';
import { openDatabase } from '../src/storage/database';
import { replaceAllRecords } from '../src/storage/repositories/diaryRecords.repository';
import type { MemoryFileSystem } from '../test/fakes/memoryFileSystem';
import type { BrowserDevice } from './createBrowserDevice';
import { drawSamplePhoto, SAMPLE_PHOTO_SIZE } from './drawSamplePhoto';
import type { ScenarioName } from './previewOptions';
import { generateScenario } from './scenarios/generateScenario';
import { encodeJpeg } from './standIns/browserImages';

const PHOTO_VARIANT_COUNT = 6;
const PHOTO_QUALITY = 0.8;
const LAST_BACKUP_DAYS_AGO = 12;

async function writePhotoFiles(
  fileSystem: MemoryFileSystem,
  photos: Photo[],
): Promise<void> {
  const variants = await Promise.all(
    photos.slice(0, PHOTO_VARIANT_COUNT).map(async (_, index) => {
      const jpeg = await encodeJpeg(
        drawSamplePhoto(index),
        SAMPLE_PHOTO_SIZE,
        PHOTO_QUALITY,
      );
      return new Uint8Array(await jpeg.arrayBuffer());
    }),
  );
  for (const [index, { fileUri }] of photos.entries()) {
    const path = `${fileSystem.dataDirectory}/${fileUri}`;
    await fileSystem.createDirectory(getParentDirectory(path));
    await fileSystem.writeBytes(path, variants[index % variants.length]!);
  }
}

export async function seedScenario(
  { dependencies, sqlDriver, fileSystem }: BrowserDevice,
  name: ScenarioName,
  dayCount?: number,
): Promise<void> {
  const now = dependencies.getCurrentTime();
  const records = {
    ...generateScenario(name, now, dayCount),
    ...window.scenarioOverrides?.records,
  };

  const database = await openDatabase(sqlDriver);
  await database.runTransaction(connection =>
    replaceAllRecords(connection, records),
  );
  await writePhotoFiles(fileSystem, records.photos);

  const preferences = await createPreferencesService(dependencies);
  await preferences.updatePreferences({
    lastBackupAt:
      name === 'empty' ? null : toTimestamp(subDays(now, LAST_BACKUP_DAYS_AGO)),
    ...window.scenarioOverrides?.preferences,
  });
}
