import { addHours } from 'date-fns/addHours';
import type { IntakeOutputKind } from '../entities/category';
import type { CollectionPeriod } from '../entities/collectionPeriod';
import { NAPPY_CONTENTS, type NappyContent } from '../entities/intakeOutput';
import {
  type IntakeOutputSubtotal,
  sumVolumeTotals,
  type VolumeTotal,
} from '../summary/intakeOutputTotals';

const HOURS_PER_DAY = 24;

/** Nappies are totalled by content, because the team reads urine and stool separately. */
export type MeasureKey = {
  kind: IntakeOutputKind;
  nappyContent?: NappyContent | null;
};

const MEASURE_KEYS: MeasureKey[] = [
  { kind: 'urine' },
  { kind: 'stool' },
  ...[...NAPPY_CONTENTS, null].map(nappyContent => ({
    kind: 'nappy' as const,
    nappyContent,
  })),
  { kind: 'drink' },
  { kind: 'vomit' },
];

export type CollectionTotals = {
  period: CollectionPeriod;
  subtotals: IntakeOutputSubtotal[];
};

/** A volume is null when the window holds no measured entry of that kind. */
export type CollectionMeasure = MeasureKey & {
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

/** True until 24 hours after the end. */
export function isCollectionCurrent(
  period: CollectionPeriod,
  now: Date,
): boolean {
  return now < addHours(getCollectionEnd(period), HOURS_PER_DAY);
}

function sumSubtotals(
  subtotals: IntakeOutputSubtotal[],
  key: MeasureKey,
): VolumeTotal {
  return sumVolumeTotals(
    subtotals.filter(
      ({ kind, nappyContent }) =>
        kind === key.kind &&
        (kind !== 'nappy' || nappyContent === key.nappyContent),
    ),
  );
}

function computePerDayMl(
  { period, subtotals }: CollectionTotals,
  key: MeasureKey,
): number | null {
  const { volumeMl } = sumSubtotals(subtotals, key);
  return volumeMl === null
    ? null
    : Math.round((volumeMl * HOURS_PER_DAY) / period.durationHours);
}

function computeMeasure(
  key: MeasureKey,
  current: CollectionTotals,
  previous: CollectionTotals | null,
): CollectionMeasure {
  const { volumeMl, entryCount, measuredCount } = sumSubtotals(
    current.subtotals,
    key,
  );
  const perDayMl = computePerDayMl(current, key);
  const previousPerDayMl = previous && computePerDayMl(previous, key);
  return {
    ...key,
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
  const hasNappies = current.subtotals.some(({ kind }) => kind === 'nappy');
  const requiredKinds = hasNappies ? ['drink'] : ['urine', 'stool', 'drink'];
  const keys = MEASURE_KEYS.filter(
    key =>
      requiredKinds.includes(key.kind) ||
      sumSubtotals(current.subtotals, key).entryCount > 0,
  );
  return {
    period: current.period,
    previousPeriod: previous?.period ?? null,
    measures: keys.map(key => computeMeasure(key, current, previous)),
  };
}
