import uuid from 'react-native-uuid';
import type { AppDependencies } from '../types/dependencies.type';
import { asyncStorageFlagStore } from './asyncStorageFlagStore';
import { pickDocument, saveFile } from './documentDialogs';
import { expoDeviceAuthentication } from './expoDeviceAuthentication';
import { expoImageProcessor } from './expoImageProcessor';
import { expoPhotoRenderer } from './expoPhotoRenderer';
import { htmlPdfConverter } from './htmlPdfConverter';
import { getLocaleSettings } from './localeSettings';
import { nativeFileSystem } from './nativeFileSystem';
import { openNitroSqlDriver } from './nitroSqlDriver';
import { notifeeReminders } from './notifeeReminders';
import { shareFile } from './shareSheet';
import { systemActions } from './systemActions';
import { getSystemDateTimePicker } from './systemDateTimePicker';
import { systemGalleryPicker } from './systemGalleryPicker';
import { visionCamera } from './visionCamera';
import { zipArchiver } from './zipArchiver';

export function createNativeDependencies(): AppDependencies {
  return {
    openSqlDriver: openNitroSqlDriver,
    getCurrentTime: () => new Date(),
    generateId: () => uuid.v4(),
    getLocaleSettings,
    launchTimeZone: getLocaleSettings().timeZone,
    flagStore: asyncStorageFlagStore,
    fileSystem: nativeFileSystem,
    archiver: zipArchiver,
    sharing: { shareFile, saveFile },
    documentPicker: { pickDocument },
    pdfConverter: htmlPdfConverter,
    reminders: notifeeReminders,
    camera: visionCamera,
    galleryPicker: systemGalleryPicker,
    imageProcessor: expoImageProcessor,
    photoRenderer: expoPhotoRenderer,
    dateTimePicker: getSystemDateTimePicker(),
    deviceAuthentication: expoDeviceAuthentication,
    system: systemActions,
  };
}
