import {
  createDateFormatters,
  type DateFormatters,
  type FormatterOptions,
} from './dateFormatters';
import {
  createNumberFormatters,
  type NumberFormatters,
} from './numberFormatters';

export type Formatters = NumberFormatters & DateFormatters;

/** Constructing an Intl object is slow on Hermes, so each is built once, on first use. */
export function createFormatters(options: FormatterOptions): Formatters {
  return {
    ...createNumberFormatters(options.localeTag),
    ...createDateFormatters(options),
  };
}
