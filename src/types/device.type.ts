import type { ComponentType } from 'react';

/** Key-value storage for settings. It holds no health data. */
export type FlagStore = {
  getFlag(key: string): Promise<string | null>;
  setFlag(key: string, value: string): Promise<void>;
  clearFlags(): Promise<void>;
};

export type LocaleSettings = {
  /** BCP 47 tags in the user's order of preference, such as `['fr-CH', 'en-GB']`. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 region, such as `GB`. */
  countryCode: string;
  uses24HourClock: boolean;
  temperatureUnit: 'celsius' | 'fahrenheit';
  /** The system's current IANA zone, which can differ from the zone that `Date` uses. */
  timeZone: string;
};

export type DeviceAuthentication = {
  /** Resolves to false when the device has neither a passcode nor biometrics. */
  isEnrolled(): Promise<boolean>;
  /** Resolves to false when the user cancels or fails the prompt. */
  authenticateUser(
    promptMessage: string,
    cancelLabel: string,
  ): Promise<boolean>;
  setAppSwitcherPreviewHidden(isHidden: boolean): Promise<void>;
};

export type SystemActions = {
  hideSplashScreen(): Promise<void>;
  /** Restarts the JavaScript runtime, which is the only way `Date` adopts a new time zone. */
  reloadApp(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the dialler. Rejects on a device that cannot make calls. */
  dialPhoneNumber(phoneNumber: string): Promise<void>;
  playHapticFeedback(): void;
  /** A screen reader speaks `message` after its current speech. */
  announceMessage(message: string): void;
  /** Extends `timeoutMs` for a user whose accessibility settings ask for more time. */
  getAccessibleTimeoutMs(timeoutMs: number): Promise<number>;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  localeTag: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** A dialog calls this once, on OK. An inline picker calls it on every change. */
  onChange(value: Date): void;
  /** Called when a dialog is cancelled. */
  onDismiss(): void;
};

export type DateTimePicker = {
  /** A `dialog` opens itself when mounted. An `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  PickerView: ComponentType<DateTimePickerProps>;
};
