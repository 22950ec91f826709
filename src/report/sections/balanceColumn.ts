import { listPartialReasonKeys } from '../../domain/summary/partialReasonKeys';
import type { DailySummary } from '../../domain/summary/dailySummary';
import type { Column } from '../layout/createTable';
import type { ReportContext } from '../reportContext';

/** The table can have 14 columns, which leaves no width for a remark in words. */
const MARK_BY_REMARK = {
  unrecordedNutrition: '*',
  noUrine: '†',
  runningInfusion: '‡',
  dueNutrition: '§',
  dayInProgress: '¶',
};

function listRemarks(day: DailySummary): (keyof typeof MARK_BY_REMARK)[] {
  const reasons = listPartialReasonKeys(day);
  const isInProgress = day.balance !== null && !day.isPastDay;
  return reasons.length === 0 && isInProgress ? ['dayInProgress'] : reasons;
}

export function createBalanceColumn({
  t,
  format,
}: ReportContext): Column<DailySummary> {
  return {
    label: t('report.pdf.fluids.balance'),
    getCell: day => {
      const marks = listRemarks(day).map(remark => MARK_BY_REMARK[remark]);
      return (
        day.balance && {
          text: [...marks, format.signedNumber(day.balance.balanceMl)].join(
            '\u00a0',
          ),
          style: marks.length > 0 ? 'incomplete' : 'strong',
        }
      );
    },
  };
}

/** Returns a sentence for each mark that the column has. */
export function listBalanceLegends({ t, period }: ReportContext): string[] {
  return [...new Set(period.days.flatMap(listRemarks))].map(
    remark =>
      `${MARK_BY_REMARK[remark]}\u00a0${t(`report.pdf.fluids.balanceRemarks.${remark}`)}`,
  );
}
