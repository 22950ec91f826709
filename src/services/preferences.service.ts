import { Mutex } from 'async-mutex';
import { z } from 'zod';
import {
  createLocalization,
  LANGUAGES,
  type Localization,
} from '../i18n/localization';
import type { AppDependencies } from '../types/dependencies.type';

const PREFERENCES_FLAG = 'preferences';

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  isAppLockEnabled: z.boolean().catch(false),
  /** ISO 8601 timestamp with offset. */
  lastBackupAt: z.string().nullable().catch(null),
  /** ISO 8601 timestamp with offset. */
  backupPromptDismissedAt: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export type PreferencesService = {
  /** Returns the same object until a preference changes. */
  getPreferences(): Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  /** Clears every flag, including those that other modules store. */
  resetPreferences(): Promise<void>;
  /** Returns a function that removes the listener. */
  subscribeToPreferences(listener: () => void): () => void;
  /** Returns the same object until the language or the phone's locale settings change. */
  getLocalization(): Localization;
};

/** Invalid JSON yields the defaults, so a damaged flag cannot block the app's start. */
function parsePreferences(json: string | null): Preferences {
  try {
    return preferencesSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return preferencesSchema.parse({});
  }
}

export async function createPreferencesService({
  flagStore,
  getLocaleSettings,
}: Pick<
  AppDependencies,
  'flagStore' | 'getLocaleSettings'
>): Promise<PreferencesService> {
  const listeners = new Set<() => void>();
  const writeMutex = new Mutex();
  let preferences = parsePreferences(await flagStore.getFlag(PREFERENCES_FLAG));
  let cache: { key: string; localization: Localization } | undefined;

  function publishPreferences(nextPreferences: Preferences): void {
    preferences = nextPreferences;
    listeners.forEach(listener => listener());
  }

  return {
    getPreferences: () => preferences,

    updatePreferences: changes =>
      writeMutex.runExclusive(async () => {
        const nextPreferences = { ...preferences, ...changes };
        await flagStore.setFlag(
          PREFERENCES_FLAG,
          JSON.stringify(nextPreferences),
        );
        publishPreferences(nextPreferences);
      }),

    resetPreferences: () =>
      writeMutex.runExclusive(async () => {
        await flagStore.clearFlags();
        publishPreferences(parsePreferences(null));
      }),

    subscribeToPreferences(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getLocalization() {
      const localeSettings = getLocaleSettings();
      const key = JSON.stringify([preferences.language, localeSettings]);
      if (cache?.key !== key) {
        const localization = createLocalization(
          preferences.language,
          localeSettings,
        );
        cache = { key, localization };
      }
      return cache.localization;
    },
  };
}
