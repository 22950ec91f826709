import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ActiveInfusion } from '../entities/activeInfusion';
import type { Prescription } from '../entities/prescription';
import { type Timestamp, toTimestamp } from '../time/timestamp';
import { copyPrescribedValues } from './prescribedValues';

const FINISH_TOLERANCE_MIN = 60;
/** Applies without an expected duration. It covers a long overnight infusion. */
const DEFAULT_FINISH_LIMIT_MIN = 16 * 60;

/** A pump runs for a fixed duration, so daylight saving does not change the result. */
function computePrescribedDurationMin({
  hoursStart,
  hoursEnd,
}: Pick<Prescription, 'hoursStart' | 'hoursEnd'>): number | null {
  if (!hoursStart || !hoursEnd) {
    return null;
  }
  const differenceMin = differenceInMinutes(
    `2000-01-01T${hoursEnd}:00Z`,
    `2000-01-01T${hoursStart}:00Z`,
  );
  return differenceMin > 0 ? differenceMin : differenceMin + minutesInDay;
}

export function createInfusion(
  id: string,
  prescription: Prescription,
  now: Date,
): ActiveInfusion {
  return {
    id,
    ...copyPrescribedValues(prescription),
    startAt: toTimestamp(startOfMinute(now)),
    expectedDurationMin: computePrescribedDurationMin(prescription),
  };
}

/** Returns null for an infusion whose prescription has no hours. */
export function getExpectedEnd({
  startAt,
  expectedDurationMin,
}: ActiveInfusion): Date | null {
  return expectedDurationMin === null
    ? null
    : addMinutes(startAt, expectedDurationMin);
}

export function computeElapsedMin(infusion: ActiveInfusion, now: Date): number {
  return Math.max(0, differenceInMinutes(now, infusion.startAt));
}

/** Returns null when Finish is pressed too late for `now` to be the time at which the infusion ended. */
export function inferEndTime(
  infusion: ActiveInfusion,
  now: Date,
): Timestamp | null {
  const limitMin =
    infusion.expectedDurationMin === null
      ? DEFAULT_FINISH_LIMIT_MIN
      : infusion.expectedDurationMin + FINISH_TOLERANCE_MIN;
  const hasStarted = new Date(infusion.startAt) <= now;
  return hasStarted && computeElapsedMin(infusion, now) <= limitMin
    ? toTimestamp(now)
    : null;
}
