import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  type DateRange,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from './localDate';

export function getMonthRange(date: LocalDate): DateRange {
  const day = parseLocalDate(date);
  return {
    from: toLocalDate(startOfMonth(day)),
    to: toLocalDate(endOfMonth(day)),
  };
}
