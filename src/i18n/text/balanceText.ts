import type { PartialBalanceReason } from '../../domain/summary/fluidBalance';
import type { Translate } from '../translation.type';

type Context = { isPastDay: boolean; usesNappies: boolean };

function getReasonKey(
  reason: PartialBalanceReason,
  { isPastDay, usesNappies }: Context,
): PartialBalanceReason | 'dueNutrition' | 'noNappy' {
  if (reason === 'unrecordedNutrition' && !isPastDay) {
    return 'dueNutrition';
  }
  return reason === 'noUrine' && usesNappies ? 'noNappy' : reason;
}

/** Several reasons become a list, which keeps to one line and leaves the quick-add buttons in view. */
export function formatPartialBalance(
  reasons: PartialBalanceReason[],
  context: Context,
  t: Translate,
): string {
  const keys = reasons.map(reason => getReasonKey(reason, context));
  if (keys.length === 1) {
    return t(`today.balance.reasons.${keys[0]!}`);
  }
  const items = keys.map(key => t(`today.balance.missingItems.${key}`));
  return t('today.balance.missingList', { items: items.join(', ') });
}
