import type { ParseKeys, TFunction } from 'i18next';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The keys of an English area file, with any text as values. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

export type TranslationKey = ParseKeys;

export type Translate = TFunction;
