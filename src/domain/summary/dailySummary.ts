import type { ActiveInfusion } from '../entities/activeInfusion';
import type { NutritionType } from '../entities/category';
import type { IntakeOutput } from '../entities/intakeOutput';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';
import type { QolEntry } from '../entities/qolEntry';
import {
  isScheduledOn,
  listEffectivePrescriptions,
} from '../prescriptions/prescriptionSchedule';
import type { LocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';
import { computeFluidBalance, type FluidBalance } from './fluidBalance';
import {
  computeIntakeOutputTotals,
  type IntakeOutputSubtotal,
  type IntakeOutputTotals,
} from './intakeOutputTotals';
import {
  computeNutritionSummary,
  type NutritionSummary,
} from './nutritionSummary';
import {
  type CareTargets,
  computeTargetStatuses,
  type TargetStatuses,
} from './targetStatus';

/** The records of one day. */
type DayRecords = {
  date: LocalDate;
  nutritionEntries: NutritionEntry[];
  subtotals: IntakeOutputSubtotal[];
  qolEntry: QolEntry | null;
  /** The latest weight value on or before `date`, else the profile's weight. */
  weightKg: number | null;
};

/** The inputs that are the same for every day of a range. */
export type SummaryContext = {
  today: LocalDate;
  prescriptions: Prescription[];
  activeInfusions: ActiveInfusion[];
  targets: CareTargets;
};

export type DailySummary = DayRecords & {
  isPastDay: boolean;
  /** Effective on `date`, whether or not they are scheduled on it. */
  prescriptions: Prescription[];
  nutrition: Record<NutritionType, NutritionSummary>;
  totals: IntakeOutputTotals;
  balance: FluidBalance | null;
  targets: TargetStatuses;
};

/** The part of a summary that no drink or output changes. */
export type DailyNutrition = Pick<
  DailySummary,
  | 'date'
  | 'isPastDay'
  | 'weightKg'
  | 'prescriptions'
  | 'nutritionEntries'
  | 'nutrition'
>;

/** Adds the figures that depend on `day.subtotals`. */
function addFluidFigures(
  day: Omit<DailySummary, 'totals' | 'balance' | 'targets'>,
  targets: CareTargets,
): DailySummary {
  const totals = computeIntakeOutputTotals(day.subtotals);
  return {
    ...day,
    totals,
    balance: computeFluidBalance(Object.values(day.nutrition), totals),
    targets: computeTargetStatuses(day.subtotals, targets, day.isPastDay),
  };
}

/** The one source of daily figures for Today, Charts, the PDF and the CSV. */
export function computeDailySummary(
  day: DayRecords,
  context: SummaryContext,
): DailySummary {
  const isPastDay = day.date < context.today;

  const summarizeType = (type: NutritionType): NutritionSummary =>
    computeNutritionSummary({
      isPastDay,
      entries: day.nutritionEntries.filter(entry => entry.type === type),
      runningInfusions: context.activeInfusions.filter(
        infusion =>
          infusion.type === type && getDatePart(infusion.startAt) === day.date,
      ),
      scheduledPrescriptions: context.prescriptions.filter(
        prescription =>
          prescription.type === type && isScheduledOn(prescription, day.date),
      ),
    });

  const nutrition = {
    PN: summarizeType('PN'),
    EN: summarizeType('EN'),
    IV: summarizeType('IV'),
  };
  const prescriptions = listEffectivePrescriptions(
    context.prescriptions,
    day.date,
    context.today,
  );

  return addFluidFigures(
    { ...day, isPastDay, prescriptions, nutrition },
    context.targets,
  );
}

/** Returns `summary` with one more entry of its day counted. */
export function addIntakeOutputToSummary(
  summary: DailySummary,
  { kind, drinkType, nappyContent, volumeMl }: IntakeOutput,
  targets: CareTargets,
): DailySummary {
  const subtotal = {
    kind,
    drinkType,
    nappyContent,
    volumeMl,
    entryCount: 1,
    measuredCount: volumeMl === null ? 0 : 1,
  };
  return addFluidFigures(
    { ...summary, subtotals: [...summary.subtotals, subtotal] },
    targets,
  );
}
