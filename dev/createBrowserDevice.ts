import type { AppDependencies } from '../src/types/dependencies.type';
import type { SqlDriver } from '../src/types/sql.type';
import type { MemoryFileSystem } from '../test/fakes/memoryFileSystem';
import type { PreviewOptions } from './previewOptions';
import { createBrowserCamera } from './standIns/browserCamera';
import { browserDateTimePicker } from './standIns/browserDateTimePicker';
import {
  createBrowserArchiver,
  createBrowserFileSystem,
} from './standIns/browserFileSystem';
import { createBrowserFlagStore } from './standIns/browserFlagStore';
import {
  createBrowserImageProcessor,
  createBrowserPhotoRenderer,
} from './standIns/browserImages';
import { createLocaleSettingsGetter } from './standIns/browserLocale';
import { createBrowserPdfConverter } from './standIns/browserPdfConverter';
import {
  createBrowserDocumentPicker,
  createBrowserGalleryPicker,
} from './standIns/browserPickers';
import {
  createBrowserReminders,
  NOTIFICATION_PERMISSION_KEY,
} from './standIns/browserReminders';
import { createBrowserSharing } from './standIns/browserSharing';
import {
  addSqlFaults,
  openBrowserSqlDriver,
} from './standIns/browserSqlDriver';
import {
  createBrowserAuthentication,
  createBrowserSystem,
} from './standIns/browserSystem';
import { applyFaults } from './standIns/faults';
import {
  createMemoryStorage,
  openPersistentStorage,
} from './standIns/previewStorage';

export type BrowserDevice = {
  dependencies: AppDependencies;
  /** Unlike the app's driver, it ignores the `fail` and `hang` options. */
  sqlDriver: SqlDriver;
  fileSystem: MemoryFileSystem;
};

export async function createBrowserDevice(
  options: PreviewOptions,
): Promise<BrowserDevice> {
  const hasScenario = options.scenario !== undefined;
  const storage =
    hasScenario && !options.persist
      ? createMemoryStorage()
      : await openPersistentStorage({ shouldClear: hasScenario });
  if (hasScenario) {
    await storage.setValue(NOTIFICATION_PERMISSION_KEY, 'granted');
  }
  const sqlDriver = await openBrowserSqlDriver(storage);
  const fileSystem = createBrowserFileSystem(storage);
  const mediaAccess = { camera: options.camera, gallery: options.gallery };

  const dependencies: AppDependencies = {
    async openSqlDriver() {
      await applyFaults('start');
      await applyFaults('databaseFile').catch(() => {
        throw new Error('file is not a database');
      });
      return addSqlFaults(sqlDriver);
    },
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
    getLocaleSettings: createLocaleSettingsGetter(),
    launchTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    flagStore: createBrowserFlagStore(storage),
    fileSystem,
    archiver: createBrowserArchiver(fileSystem),
    sharing: createBrowserSharing(fileSystem),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    pdfConverter: createBrowserPdfConverter(fileSystem),
    reminders: createBrowserReminders(storage, options),
    camera: createBrowserCamera(fileSystem, mediaAccess),
    galleryPicker: createBrowserGalleryPicker(fileSystem, mediaAccess),
    imageProcessor: createBrowserImageProcessor(fileSystem),
    photoRenderer: createBrowserPhotoRenderer(fileSystem),
    dateTimePicker: browserDateTimePicker,
    deviceAuthentication: createBrowserAuthentication(options),
    system: createBrowserSystem(mediaAccess),
  };
  return { dependencies, sqlDriver, fileSystem };
}
