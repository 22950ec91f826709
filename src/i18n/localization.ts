// Hermes has no Intl.PluralRules, without which i18next applies English plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { LocaleSettings } from '../types/device.type';
import { en } from './en';
import { createFormatters, type Formatters } from './formatters';
import { fr } from './fr';
import type { Translate } from './translation.type';

export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Localization = {
  t: Translate;
  format: Formatters;
  language: Language;
  /** The app's language with the phone's region, such as `fr-CH`. */
  localeTag: string;
};

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

function findSystemLanguage(languageTags: string[]): Language {
  const codes = languageTags.map(tag => tag.replace(/-.*/, ''));
  return codes.find(isLanguage) ?? 'en';
}

function createTranslate(language: Language): Translate {
  const instance = createInstance();
  // With inline resources and `initAsync: false`, init completes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: language === 'fr' ? fr : en } },
    initAsync: false,
    // React renders text verbatim, and the report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  // French has no capital after a colon, where a text such as `Demain à 08:00` is interpolated.
  instance.services.formatter?.add(
    'uncapitalize',
    (text: string) => text.charAt(0).toLowerCase() + text.slice(1),
  );
  return instance.t;
}

export function createLocalization(
  languagePreference: Language | 'system',
  {
    languageTags,
    countryCode,
    uses24HourClock,
  }: Pick<LocaleSettings, 'languageTags' | 'countryCode' | 'uses24HourClock'>,
): Localization {
  const language =
    languagePreference === 'system'
      ? findSystemLanguage(languageTags)
      : languagePreference;
  const localeTag = countryCode ? `${language}-${countryCode}` : language;
  const t = createTranslate(language);
  const format = createFormatters({
    localeTag,
    countryCode,
    uses24HourClock,
    t,
  });
  return { t, format, language, localeTag };
}
