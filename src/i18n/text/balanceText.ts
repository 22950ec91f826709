import type { DailySummary } from '../../domain/summary/dailySummary';
import { listPartialReasonKeys } from '../../domain/summary/partialReasonKeys';
import type { Translate } from '../translation.type';

/** Several reasons become a list, which keeps to one line and leaves the quick-add buttons in view. */
export function formatPartialBalance(
  day: DailySummary,
  usesNappies: boolean,
  t: Translate,
): string {
  const keys = listPartialReasonKeys(day).map(key =>
    key === 'noUrine' && usesNappies ? 'noNappy' : key,
  );
  if (keys.length === 1) {
    return t(`today.balance.reasons.${keys[0]!}`);
  }
  const items = keys.map(key => t(`today.balance.missingItems.${key}`));
  return t('today.balance.missingList', { items: items.join(', ') });
}
