import { daysInWeek } from 'date-fns/constants';
import { groupByKey, sumNumbers } from '../../helpers/array.helper';
import { computeLateVolume } from '../summary/lateVolume';
import { listCountedDays } from '../summary/metricStatistics';
import type { PeriodSummary } from '../summary/periodSummary';
import { getWeekday, type DateRange } from '../time/localDate';

type WeekTotal = {
  range: DateRange;
  volumeMl: number;
  /** An infusion of the week is unrecorded or running, so `volumeMl` is a lower bound. */
  isPartial: boolean;
};

/** A bag connected after midnight goes to its scheduled weekday, because weekdays have unequal day counts. */
function listWeekdayVolumes(
  period: PeriodSummary,
): { weekday: number; volumeMl: number }[] {
  const { days } = period;
  return listCountedDays(period, 'PN').map(({ day, value }) => {
    const index = days.indexOf(day);
    return {
      weekday: getWeekday(day.date),
      volumeMl:
        value +
        computeLateVolume(day, days[index + 1], 'PN') -
        computeLateVolume(days[index - 1], day, 'PN'),
    };
  });
}

/**
 * Sums the PN average of each weekday. Seven times the daily average would depend on how many
 * nights off the range happens to hold. Returns null when a weekday has no counted day.
 */
export function computeAverageWeeklyVolume(
  period: PeriodSummary,
): number | null {
  const daysByWeekday = groupByKey(
    listWeekdayVolumes(period),
    ({ weekday }) => weekday,
  );
  const averages = [...daysByWeekday.values()].map(
    days => sumNumbers(days.map(({ volumeMl }) => volumeMl)) / days.length,
  );
  return averages.length === daysInWeek ? sumNumbers(averages) : null;
}

/**
 * Totals the PN of the last seven finished days. For a 7-day range that ends today, the first of
 * them is in `previousPeriod`. Returns null for a shorter range or diary, or without PN that week.
 */
export function computeLastWeekTotal(
  period: PeriodSummary,
  previousPeriod: PeriodSummary,
): WeekTotal | null {
  const firstEntryDate = period.firstEntryDates.PN;
  if (firstEntryDate === null || period.days.length < daysInWeek) {
    return null;
  }
  const days = [...previousPeriod.days, ...period.days]
    .filter(day => day.isPastDay)
    .slice(-daysInWeek);
  const range = { from: days[0]!.date, to: days.at(-1)!.date };
  const summaries = days.map(day => day.nutrition.PN);
  const volumeMl = sumNumbers(summaries.map(({ givenMl }) => givenMl ?? 0));
  if (firstEntryDate > range.from || volumeMl === 0) {
    return null;
  }
  const isPartial = summaries.some(
    summary =>
      summary.runningCount > 0 || summary.unrecordedPrescriptions.length > 0,
  );
  return { range, volumeMl, isPartial };
}
