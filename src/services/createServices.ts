import { toLocalDate } from '../domain/time/localDate';
import { type Database, openDatabase } from '../storage/database';
import type { AppDependencies } from '../types/dependencies.type';
import { createAgendaService, type AgendaService } from './agenda.service';
import { createAppLockService, type AppLockService } from './appLock.service';
import { createBackupService, type BackupService } from './backup.service';
import { createChartsService, type ChartsService } from './charts.service';
import {
  createCollectionsService,
  type CollectionsService,
} from './collections.service';
import { createCsvService, type CsvService } from './csv.service';
import { createDiaryService, type DiaryService } from './diary.service';
import {
  createEmergencyCardService,
  type EmergencyCardService,
} from './emergencyCard.service';
import { createEraseService, type EraseService } from './erase.service';
import {
  createInfusionsService,
  type InfusionsService,
} from './infusions.service';
import {
  createNutritionService,
  type NutritionService,
} from './nutrition.service';
import {
  createParametersService,
  type ParametersService,
} from './parameters.service';
import { createPdfService } from './pdf.service';
import { createPhotosService, type PhotosService } from './photos.service';
import {
  createPreferencesService,
  type PreferencesService,
} from './preferences.service';
import {
  createPrescriptionsService,
  type PrescriptionsService,
} from './prescriptions.service';
import { createProfileService, type ProfileService } from './profile.service';
import {
  createRemindersService,
  type RemindersService,
} from './reminders.service';
import { createReportsService, type ReportsService } from './reports.service';
import { createRestoreService, type RestoreService } from './restore.service';
import {
  createStoredFilesService,
  type StoredFilesService,
} from './storedFiles.service';
import { createSummaryService, type SummaryService } from './summary.service';
import type { ServiceContext } from './serviceContext';

export type Services = {
  agenda: AgendaService;
  appLock: AppLockService;
  backup: BackupService;
  charts: ChartsService;
  collections: CollectionsService;
  csv: CsvService;
  diary: DiaryService;
  emergencyCard: EmergencyCardService;
  erase: EraseService;
  infusions: InfusionsService;
  nutrition: NutritionService;
  parameters: ParametersService;
  photos: PhotosService;
  preferences: PreferencesService;
  prescriptions: PrescriptionsService;
  profile: ProfileService;
  reminders: RemindersService;
  reports: ReportsService;
  restore: RestoreService;
  storedFiles: StoredFilesService;
  summaries: SummaryService;
  subscribeToChanges: Database['subscribeToChanges'];
};

export async function createServices(
  dependencies: AppDependencies,
): Promise<Services> {
  const preferences = await createPreferencesService(dependencies);
  const database = await openDatabase(await dependencies.openSqlDriver());
  const context: ServiceContext = {
    dependencies,
    database,
    preferences,
    getToday: () => toLocalDate(dependencies.getCurrentTime()),
  };

  const appLock = createAppLockService(context);
  const pdf = createPdfService(context);
  const profile = createProfileService(context);
  const reminders = createRemindersService(context);
  const storedFiles = createStoredFilesService(context);
  const summaries = createSummaryService(context);

  return {
    agenda: createAgendaService(context, reminders),
    appLock,
    backup: createBackupService(context),
    charts: createChartsService(context, summaries),
    collections: createCollectionsService(context, reminders),
    csv: createCsvService(context, summaries),
    diary: createDiaryService(context),
    emergencyCard: createEmergencyCardService(context, profile, pdf),
    erase: createEraseService(context, storedFiles, reminders),
    infusions: createInfusionsService(context, reminders),
    nutrition: createNutritionService(context, reminders),
    parameters: createParametersService(context),
    photos: createPhotosService(context, storedFiles),
    preferences,
    prescriptions: createPrescriptionsService(context, reminders),
    profile,
    reminders,
    reports: createReportsService(context, summaries, storedFiles, pdf),
    restore: createRestoreService(context, storedFiles, reminders, appLock),
    storedFiles,
    summaries,
    subscribeToChanges: database.subscribeToChanges,
  };
}
