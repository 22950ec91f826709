import type { LocaleSettings } from '../../src/types/device.type';

function readBrowserLocaleSettings(): LocaleSettings {
  const countryCode =
    new Intl.Locale(navigator.language).maximize().region ?? 'GB';
  const { hour12, timeZone } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();

  return {
    languageTags: [...navigator.languages],
    countryCode,
    uses24HourClock: !hour12,
    temperatureUnit: countryCode === 'US' ? 'fahrenheit' : 'celsius',
    timeZone,
  };
}

/** Caches the settings until the next foregrounding, because `Intl` is slow to construct. */
export function createLocaleSettingsGetter(): () => LocaleSettings {
  let localeSettings = readBrowserLocaleSettings();
  window.addEventListener(
    'visibilitychange',
    () => {
      localeSettings = readBrowserLocaleSettings();
    },
    { capture: true },
  );
  return () => localeSettings;
}
