import type { DailySummary } from './dailySummary';
import type { PartialBalanceReason } from './fluidBalance';

/** Returns why the day's balance is partial. Today's scheduled nutrition is due, not unrecorded. */
export function listPartialReasonKeys({
  balance,
  isPastDay,
}: DailySummary): (PartialBalanceReason | 'dueNutrition')[] {
  return (balance?.partialReasons ?? []).map(reason =>
    reason === 'unrecordedNutrition' && !isPastDay ? 'dueNutrition' : reason,
  );
}
