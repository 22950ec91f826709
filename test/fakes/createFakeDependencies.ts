import type { AppDependencies } from '../../src/types/dependencies.type';
import type { LocaleSettings } from '../../src/types/device.type';
import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDeviceAuthentication } from './fakeDeviceAuthentication';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeGalleryPicker } from './fakeGalleryPicker';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakePdfConverter } from './fakePdfConverter';
import { createFakePhotoRenderer } from './fakePhotoRenderer';
import { createFakeReminders } from './fakeReminders';
import { createFakeSharing } from './fakeSharing';
import { createFakeSystem } from './fakeSystem';
import { createMemoryArchiver } from './memoryArchiver';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryFlagStore } from './memoryFlagStore';

const DEFAULT_TIME = '2027-02-10T14:30:00+01:00';

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

/**
 * Returns `dependencies` for the app and, beside it, each fake. A test controls
 * a fake by assigning its fields, or replaces one method with `jest.spyOn`.
 */
export function createFakeDependencies({
  now = DEFAULT_TIME,
}: { now?: string } = {}) {
  const clock = createFakeClock(now);
  const database = createFakeDatabase();
  const fileSystem = createMemoryFileSystem();
  const localeSettings: LocaleSettings = {
    languageTags: ['en-GB'],
    countryCode: 'GB',
    uses24HourClock: true,
    temperatureUnit: 'celsius',
    timeZone: 'Europe/Paris',
  };
  const fakes = {
    flagStore: createMemoryFlagStore(),
    fileSystem,
    archiver: createMemoryArchiver(fileSystem),
    sharing: createFakeSharing(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    pdfConverter: createFakePdfConverter(fileSystem),
    reminders: createFakeReminders(clock.getCurrentTime),
    camera: createFakeCamera(fileSystem),
    galleryPicker: createFakeGalleryPicker(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    photoRenderer: createFakePhotoRenderer(),
    dateTimePicker: createFakeDateTimePicker(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    system: createFakeSystem(),
  };

  let idCount = 0;
  const dependencies: AppDependencies = {
    ...fakes,
    openSqlDriver: () => database.openSqlDriver(),
    getCurrentTime: clock.getCurrentTime,
    generateId: () => `id-${++idCount}`,
    getLocaleSettings: () => ({ ...localeSettings }),
    launchTimeZone: localeSettings.timeZone,
  };
  return { dependencies, clock, database, localeSettings, ...fakes };
}
