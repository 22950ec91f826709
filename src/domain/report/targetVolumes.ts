import type { DailySummary } from '../summary/dailySummary';
import type { TargetStatuses } from '../summary/targetStatus';

export const TARGET_KINDS = ['urine', 'stool', 'drink'] as const;

/** True when the volume compared with the target adds nappies or omits rehydration solution. */
export function differsFromTotal(
  { targets, totals }: DailySummary,
  kind: keyof TargetStatuses,
): boolean {
  const status = targets[kind];
  return status !== null && status.countedMl !== totals[kind].volumeMl;
}
