import {
  deleteAllRecords,
  vacuumDatabase,
} from '../storage/repositories/diaryRecords.repository';
import { findProfile } from '../storage/repositories/profile.repository';
import { ignoreCleanupError } from './cleanup';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';
import type { StoredFilesService } from './storedFiles.service';

/**
 * Set before the records are deleted, and cleared with the other flags at the end.
 * This flag with no profile means that an erase committed but did not finish.
 */
const ERASE_STARTED_FLAG = 'eraseStarted';

export type EraseService = {
  /** Rejects only when the diary is unchanged. */
  eraseAllData(): Promise<void>;
  /** Completes an erase that a failure or a killed process interrupted. It never rejects. */
  finishInterruptedErase(): Promise<void>;
};

export function createEraseService(
  { database, dependencies, preferences }: ServiceContext,
  storedFiles: StoredFilesService,
  reminders: RemindersService,
): EraseService {
  const { fileSystem, flagStore, photoRenderer } = dependencies;

  function markEraseStarted(): Promise<void> {
    return flagStore.setFlag(ERASE_STARTED_FLAG, 'true');
  }

  async function clearDeviceState(): Promise<void> {
    const results = await Promise.allSettled([
      reminders.clearReminders(),
      photoRenderer.clearCache(),
      fileSystem.clearTemporaryFiles(),
      database.runQuery(vacuumDatabase),
    ]);
    await preferences.resetPreferences();
    if (results.some(result => result.status === 'rejected')) {
      await markEraseStarted();
    }
  }

  async function clearDeviceStateIfErased(): Promise<void> {
    const hasStarted = (await flagStore.getFlag(ERASE_STARTED_FLAG)) !== null;
    if (hasStarted && (await database.runQuery(findProfile)) === null) {
      await clearDeviceState();
    }
  }

  return {
    // The flags go last, so that the app lock is never off while the records exist.
    async eraseAllData() {
      await markEraseStarted();
      await storedFiles.replaceFiles(() =>
        database.runTransaction(deleteAllRecords),
      );
      await clearDeviceState().catch(ignoreCleanupError);
    },

    finishInterruptedErase: () =>
      clearDeviceStateIfErased().catch(ignoreCleanupError),
  };
}
