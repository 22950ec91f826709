import type { Profile } from '../entities/profile';
import { getRangeFlag, type RangeFlag } from '../parameters/rangeFlag';
import {
  type IntakeOutputSubtotal,
  sumVolumeTotals,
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

export function computeTargetStatuses(
  subtotals: IntakeOutputSubtotal[],
  { minUrineMl, maxStoolMl, maxOtherDrinksMl }: CareTargets,
  isPastDay: boolean,
): TargetStatuses {
  function computeStatus(
    isCounted: (subtotal: IntakeOutputSubtotal) => boolean,
    targetKind: 'minimum' | 'maximum',
    targetMl: number | null,
  ): TargetStatus | null {
    if (targetMl === null) {
      return null;
    }
    const { volumeMl, entryCount, measuredCount } = sumVolumeTotals(
      subtotals.filter(isCounted),
    );
    const bounds = {
      // The current day can still reach its minimum.
      low: targetKind === 'minimum' && isPastDay ? targetMl : null,
      high: targetKind === 'maximum' ? targetMl : null,
    };
    return {
      targetMl,
      countedMl: volumeMl,
      unmeasuredCount: entryCount - measuredCount,
      flag: volumeMl === null ? null : getRangeFlag(volumeMl, bounds),
    };
  }

  return {
    urine: computeStatus(countsAsUrine, 'minimum', minUrineMl),
    stool: computeStatus(countsAsStool, 'maximum', maxStoolMl),
    drink: computeStatus(countsAsOtherDrink, 'maximum', maxOtherDrinksMl),
  };
}
