import type {
  DateTimePicker,
  DeviceAuthentication,
  FlagStore,
  LocaleSettings,
  SystemActions,
} from './device.type';
import type {
  Archiver,
  DocumentPicker,
  FileSystem,
  PdfConverter,
  Sharing,
} from './files.type';
import type {
  Camera,
  GalleryPicker,
  ImageProcessor,
  PhotoRenderer,
} from './photos.type';
import type { Reminders } from './reminders.type';
import type { SqlDriver } from './sql.type';

/** Everything that only a device provides. The entry point builds it and passes it to `App`. */
export type AppDependencies = {
  /** Called again when the user retries a failed start. */
  openSqlDriver(): Promise<SqlDriver>;
  getCurrentTime(): Date;
  generateId(): string;
  getLocaleSettings(): LocaleSettings;
  /** The IANA zone when the JavaScript runtime started, which can be long before `App` mounts. */
  launchTimeZone: string;
  flagStore: FlagStore;
  fileSystem: FileSystem;
  archiver: Archiver;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  pdfConverter: PdfConverter;
  reminders: Reminders;
  camera: Camera;
  galleryPicker: GalleryPicker;
  imageProcessor: ImageProcessor;
  photoRenderer: PhotoRenderer;
  dateTimePicker: DateTimePicker;
  deviceAuthentication: DeviceAuthentication;
  system: SystemActions;
};
