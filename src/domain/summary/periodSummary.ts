import { groupByKey, sumNumbers } from '../../helpers/array.helper';
import type { NutritionType } from '../entities/category';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { ParameterValue } from '../entities/parameter';
import type { QolEntry } from '../entities/qolEntry';
import { computeDoseProgress, hasSeveralDoses } from '../nutrition/doses';
import { type DateRange, listDates, type LocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';
import {
  computeDailySummary,
  type DailySummary,
  type SummaryContext,
} from './dailySummary';
import type { IntakeOutputSubtotal } from './intakeOutputTotals';
import { computeAdherencePercent } from './nutritionSummary';

export type DatedSubtotal = IntakeOutputSubtotal & { date: LocalDate };

type FirstEntryDates = Record<'PN' | 'EN', LocalDate | null>;

export type PeriodRecords = {
  nutritionEntries: NutritionEntry[];
  subtotals: DatedSubtotal[];
  qolEntries: QolEntry[];
  /** Oldest first. */
  weightValues: ParameterValue[];
  /** The weight that applies until the first of `weightValues`. */
  initialWeightKg: number | null;
  /** Over the whole diary, not only this period. */
  firstEntryDates: FirstEntryDates;
};

export type PeriodSummary = {
  range: DateRange;
  /** One summary for each date of `range`, oldest first. */
  days: DailySummary[];
  firstEntryDates: FirstEntryDates;
};

export type PeriodAdherence = {
  adherencePercent: number | null;
  recordedCount: number;
  /** Counts past days only: today's infusion is due, not missing. */
  unrecordedCount: number;
};

export function computePeriodSummary(
  range: DateRange,
  records: PeriodRecords,
  context: SummaryContext,
): PeriodSummary {
  const entriesByDate = groupByKey(
    records.nutritionEntries,
    entry => entry.date,
  );
  const subtotalsByDate = groupByKey(
    records.subtotals,
    subtotal => subtotal.date,
  );
  const qolEntryByDate = new Map(
    records.qolEntries.map(entry => [entry.date, entry]),
  );
  const lastWeightByDate = new Map(
    records.weightValues.map(({ at, value }) => [getDatePart(at), value]),
  );

  const days: DailySummary[] = [];
  let weightKg = records.initialWeightKg;
  for (const date of listDates(range)) {
    weightKg = lastWeightByDate.get(date) ?? weightKg;
    const dayRecords = {
      date,
      weightKg,
      nutritionEntries: entriesByDate.get(date) ?? [],
      subtotals: subtotalsByDate.get(date) ?? [],
      qolEntry: qolEntryByDate.get(date) ?? null,
    };
    days.push(computeDailySummary(dayRecords, context));
  }
  return { range, days, firstEntryDates: records.firstEntryDates };
}

/** True for today between a prescription's first entry, even a skipped one, and its last dose. */
function hasDosesInProgress(
  { isPastDay, prescriptions, nutritionEntries }: DailySummary,
  type: NutritionType,
): boolean {
  return (
    !isPastDay &&
    prescriptions.some(
      prescription =>
        prescription.type === type &&
        hasSeveralDoses(prescription) &&
        nutritionEntries.some(
          entry => entry.prescriptionId === prescription.id,
        ) &&
        computeDoseProgress(prescription, nutritionEntries).nextDose !== null,
    )
  );
}

/** Doses that are still due are not missed, so their day is left out of the percentage. */
export function computePeriodAdherence(
  { days }: PeriodSummary,
  type: NutritionType,
): PeriodAdherence {
  const summaries = days.map(day => day.nutrition[type]);
  const completedSummaries = days
    .filter(day => !hasDosesInProgress(day, type))
    .map(day => day.nutrition[type]);
  const pastSummaries = days
    .filter(day => day.isPastDay)
    .map(day => day.nutrition[type]);
  return {
    adherencePercent: computeAdherencePercent(
      sumNumbers(completedSummaries.map(summary => summary.givenMl ?? 0)),
      sumNumbers(completedSummaries.map(summary => summary.prescribedMl ?? 0)),
    ),
    recordedCount: sumNumbers(summaries.map(summary => summary.recordedCount)),
    unrecordedCount: sumNumbers(
      pastSummaries.map(summary => summary.unrecordedPrescriptions.length),
    ),
  };
}
