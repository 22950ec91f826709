import { sumKnownNumbers } from '../../helpers/array.helper';
import type { IntakeOutputTotals } from './intakeOutputTotals';
import type { NutritionSummary } from './nutritionSummary';

export type PartialBalanceReason =
  'runningInfusion' | 'unrecordedNutrition' | 'noUrine';

export type FluidBalance = {
  /** `inMl` and `outMl` are null when that side has no recorded volume. */
  inMl: number | null;
  outMl: number | null;
  balanceMl: number;
  /** Empty for a complete day. */
  partialReasons: PartialBalanceReason[];
};

function listPartialReasons(
  nutrition: NutritionSummary[],
  totals: IntakeOutputTotals,
): PartialBalanceReason[] {
  const reasons: PartialBalanceReason[] = [];
  if (nutrition.some(summary => summary.runningCount > 0)) {
    reasons.push('runningInfusion');
  }
  if (nutrition.some(summary => summary.unrecordedPrescriptions.length > 0)) {
    reasons.push('unrecordedNutrition');
  }
  if (totals.urine.volumeMl === null && totals.nappy.volumeMl === null) {
    reasons.push('noUrine');
  }
  return reasons;
}

/** Returns null for a day with no recorded volume. */
export function computeFluidBalance(
  nutrition: NutritionSummary[],
  totals: IntakeOutputTotals,
): FluidBalance | null {
  const { drink, urine, stool, vomit, nappy } = totals;
  const inMl = sumKnownNumbers([
    ...nutrition.map(summary => summary.givenMl),
    drink.volumeMl,
  ]);
  const outMl = sumKnownNumbers(
    [urine, stool, vomit, nappy].map(total => total.volumeMl),
  );
  if (inMl === null && outMl === null) {
    return null;
  }
  return {
    inMl,
    outMl,
    balanceMl: (inMl ?? 0) - (outMl ?? 0),
    partialReasons: listPartialReasons(nutrition, totals),
  };
}
