import type { LocalDate } from '../domain/time/localDate';
import type { Database } from '../storage/database';
import type { AppDependencies } from '../types/dependencies.type';
import type { PreferencesService } from './preferences.service';

/** The first parameter of every service factory. */
export type ServiceContext = {
  dependencies: AppDependencies;
  database: Database;
  preferences: PreferencesService;
  getToday(): LocalDate;
};
