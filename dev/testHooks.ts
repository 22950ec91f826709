import type { DiaryRecords } from '../src/domain/entities/diaryRecords';
import type { Preferences } from '../src/services/preferences.service';

export type ScenarioOverrides = {
  /** Each collection replaces the scenario's. */
  records?: Partial<DiaryRecords>;
  preferences?: Partial<Preferences>;
};

declare global {
  interface Window {
    /** A browser test sets this before the page loads. */
    scenarioOverrides?: ScenarioOverrides;
    /** Starts the services and the React tree again over the same data. */
    relaunchApp(): void;
  }
}
