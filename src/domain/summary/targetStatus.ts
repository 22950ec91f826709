import type { Profile } from '../entities/profile';
import { getRangeFlag, type RangeFlag } from '../parameters/rangeFlag';
import {
  type IntakeOutputSubtotal,
  sumVolumeTotals,
  type VolumeTotal,
} from './intakeOutputTotals';

export type CareTargets = Pick<
  Profile,
  'minUrineMl' | 'maxStoolMl' | 'maxOtherDrinksMl'
>;

export type TargetStatus = {
  targetMl: number;
  /** The part of the day's volume that the target applies to. */
  countedMl: number | null;
  /** The entries that `countedMl` omits because they have no volume. */
  unmeasuredCount: number;
  flag: RangeFlag | null;
};

/** A status is null when the care team has set no such target. */
export type TargetStatuses = Record<
  'urine' | 'stool' | 'drink',
  TargetStatus | null
>;

// A mixed nappy cannot be split. It counts as urine and not as stool, so that it never causes a flag.
function countsAsUrine({ kind, nappyContent }: IntakeOutputSubtotal): boolean {
  return kind === 'urine' || (kind === 'nappy' && nappyContent !== 'stool');
}

function countsAsStool({ kind, nappyContent }: IntakeOutputSubtotal): boolean {
  return kind === 'stool' || (kind === 'nappy' && nappyContent === 'stool');
}

function countsAsOtherDrink({
  kind,
  drinkType,
}: IntakeOutputSubtotal): boolean {
  return kind === 'drink' && drinkType !== 'rehydration';
}

function compareWithMinimum(
  total: VolumeTotal,
  targetMl: number | null,
  isPastDay: boolean,
): TargetStatus | null {
  if (targetMl === null) {
    return null;
  }
  const countedMl = total.volumeMl;
  const flag =
    isPastDay && countedMl !== null
      ? getRangeFlag(countedMl, { low: targetMl, high: null })
      : null;
  return {
    targetMl,
    countedMl,
    unmeasuredCount: total.entryCount - total.measuredCount,
    flag,
  };
}

function compareWithMaximum(
  total: VolumeTotal,
  targetMl: number | null,
): TargetStatus | null {
  if (targetMl === null) {
    return null;
  }
  const countedMl = total.volumeMl;
  return {
    targetMl,
    countedMl,
    unmeasuredCount: total.entryCount - total.measuredCount,
    flag: getRangeFlag(countedMl ?? 0, { low: null, high: targetMl }),
  };
}

export function computeTargetStatuses(
  subtotals: IntakeOutputSubtotal[],
  targets: CareTargets,
  isPastDay: boolean,
): TargetStatuses {
  const urineTotal = sumVolumeTotals(subtotals.filter(countsAsUrine));
  const stoolTotal = sumVolumeTotals(subtotals.filter(countsAsStool));
  const otherDrinksTotal = sumVolumeTotals(
    subtotals.filter(countsAsOtherDrink),
  );
  return {
    urine: compareWithMinimum(urineTotal, targets.minUrineMl, isPastDay),
    stool: compareWithMaximum(stoolTotal, targets.maxStoolMl),
    drink: compareWithMaximum(otherDrinksTotal, targets.maxOtherDrinksMl),
  };
}
