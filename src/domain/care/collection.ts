import { addHours } from 'date-fns/addHours';
import type { IntakeOutputKind } from '../entities/category';
import type { CollectionPeriod } from '../entities/collectionPeriod';
import type { IntakeOutputTotals } from '../summary/intakeOutputTotals';

const HOURS_PER_DAY = 24;
const STANDARD_KINDS: IntakeOutputKind[] = ['urine', 'stool', 'drink'];
const OPTIONAL_KINDS: IntakeOutputKind[] = ['nappy', 'vomit'];

export type CollectionTotals = {
  period: CollectionPeriod;
  totals: IntakeOutputTotals;
};

/** A volume is null when the window holds no measured entry of that kind. */
export type CollectionMeasure = {
  kind: IntakeOutputKind;
  totalMl: number | null;
  perDayMl: number | null;
  previousPerDayMl: number | null;
  changeMl: number | null;
  /** Entries in the window that have no volume. */
  unmeasuredCount: number;
};

export type CollectionResult = {
  period: CollectionPeriod;
  previousPeriod: CollectionPeriod | null;
  measures: CollectionMeasure[];
};

/** The window has its exact length across daylight saving, and excludes this instant. */
export function getCollectionEnd({
  startAt,
  durationHours,
}: CollectionPeriod): Date {
  return addHours(new Date(startAt), durationHours);
}

export function isCollectionRunning(
  period: CollectionPeriod,
  now: Date,
): boolean {
  return now < getCollectionEnd(period);
}

function computePerDayMl(
  { period, totals }: CollectionTotals,
  kind: IntakeOutputKind,
): number | null {
  const { volumeMl } = totals[kind];
  return volumeMl === null
    ? null
    : Math.round((volumeMl * HOURS_PER_DAY) / period.durationHours);
}

function computeMeasure(
  kind: IntakeOutputKind,
  current: CollectionTotals,
  previous: CollectionTotals | null,
): CollectionMeasure {
  const { volumeMl, entryCount, measuredCount } = current.totals[kind];
  const perDayMl = computePerDayMl(current, kind);
  const previousPerDayMl = previous && computePerDayMl(previous, kind);
  return {
    kind,
    totalMl: volumeMl,
    perDayMl,
    previousPerDayMl,
    changeMl:
      perDayMl === null || previousPerDayMl === null
        ? null
        : perDayMl - previousPerDayMl,
    unmeasuredCount: entryCount - measuredCount,
  };
}

export function computeCollectionResult(
  current: CollectionTotals,
  previous: CollectionTotals | null,
): CollectionResult {
  const kinds = [
    ...STANDARD_KINDS,
    ...OPTIONAL_KINDS.filter(kind => current.totals[kind].entryCount > 0),
  ];
  return {
    period: current.period,
    previousPeriod: previous?.period ?? null,
    measures: kinds.map(kind => computeMeasure(kind, current, previous)),
  };
}
