import {
  deleteAllRecords,
  vacuumDatabase,
} from '../storage/repositories/diaryRecords.repository';
import { findProfile } from '../storage/repositories/profile.repository';
import { ignoreCleanupError } from './cleanup';
import { hasEraseStarted, setEraseStarted } from './eraseFlag';
import { deleteQuarantinedFiles } from './quarantine';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';
import type { StoredFilesService } from './storedFiles.service';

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

  async function clearDeviceState(): Promise<void> {
    const results = await Promise.allSettled([
      reminders.clearReminders(),
      photoRenderer.clearCache(),
      fileSystem.clearTemporaryFiles(),
      deleteQuarantinedFiles(fileSystem),
      database.runQuery(vacuumDatabase),
    ]);
    await preferences.resetPreferences();
    if (results.some(result => result.status === 'rejected')) {
      await setEraseStarted(flagStore, true);
    }
  }

  async function clearDeviceStateIfErased(): Promise<void> {
    const hasStarted = await hasEraseStarted(flagStore);
    if (hasStarted && (await database.runQuery(findProfile)) === null) {
      await clearDeviceState();
    }
  }

  return {
    // The flags go last, so that the app lock is never off while the records exist.
    async eraseAllData() {
      await setEraseStarted(flagStore, true);
      await storedFiles.replaceFiles(() =>
        database.runTransaction(deleteAllRecords),
      );
      await clearDeviceState().catch(ignoreCleanupError);
    },

    finishInterruptedErase: () =>
      clearDeviceStateIfErased().catch(ignoreCleanupError),
  };
}
