import { NUTRITION_TYPES, type NutritionType } from '../entities/category';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Parameter } from '../entities/parameter';
import type { Prescription } from '../entities/prescription';
import type { Profile } from '../entities/profile';
import { requiresFeverAlert } from '../parameters/temperature';
import { getRangeFlag, type RangeFlag } from '../parameters/rangeFlag';
import type { DailySummary } from '../summary/dailySummary';
import type { NutritionSummary } from '../summary/nutritionSummary';
import type { TargetStatuses } from '../summary/targetStatus';
import type { LocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';
import type { ParameterSeries } from './parameterSeries';
import type { ReportData } from './reportData';
import { differsFromTotal, TARGET_KINDS } from './targetVolumes';

export type ReportException = { date: LocalDate } & (
  | { kind: 'parameter'; flag: RangeFlag; parameter: Parameter; value: number }
  | { kind: 'fever'; parameter: Parameter; value: number }
  | {
      kind: 'target';
      flag: RangeFlag;
      target: keyof TargetStatuses;
      countedMl: number;
      targetMl: number;
      unmeasuredCount: number;
      includesNappies: boolean;
    }
  | {
      kind: 'deviation';
      type: NutritionType;
      summary: NutritionSummary;
      entries: NutritionEntry[];
    }
  | { kind: 'skipped'; entry: NutritionEntry }
  | { kind: 'notRecorded'; prescription: Prescription }
);

/** The upper bound is the one above which saving asks for confirmation. */
const USUAL_ADHERENCE_PERCENT = { low: 80, high: 120 };

/** A fever that the app warned about is a kind of its own, whatever the parameter's bounds. */
function listParameterExceptions(
  { parameter, values }: ParameterSeries,
  profile: Profile,
): ReportException[] {
  return [...values].reverse().flatMap<ReportException>(({ at, value }) => {
    const measurement = { date: getDatePart(at), parameter, value };
    if (requiresFeverAlert(value, parameter, profile)) {
      return { ...measurement, kind: 'fever' };
    }
    const flag = getRangeFlag(value, parameter);
    return flag ? { ...measurement, kind: 'parameter', flag } : [];
  });
}

function listTargetExceptions(day: DailySummary): ReportException[] {
  return TARGET_KINDS.flatMap(target => {
    const status = day.targets[target];
    if (!status?.flag || status.countedMl === null) {
      return [];
    }
    const { flag, countedMl, targetMl, unmeasuredCount } = status;
    return {
      kind: 'target',
      date: day.date,
      flag,
      target,
      countedMl,
      targetMl,
      unmeasuredCount,
      includesNappies: target !== 'drink' && differsFromTotal(day, target),
    };
  });
}

/** Lists a past day far from its prescribed volume, unless a skipped entry already explains it. */
function listDeviations(day: DailySummary): ReportException[] {
  return (['PN', 'EN'] as const).flatMap(type => {
    const summary = day.nutrition[type];
    const entries = day.nutritionEntries.filter(entry => entry.type === type);
    const isDeviation =
      day.isPastDay &&
      summary.adherencePercent !== null &&
      getRangeFlag(summary.adherencePercent, USUAL_ADHERENCE_PERCENT) !==
        null &&
      entries.every(entry => entry.givenMl > 0);
    return isDeviation
      ? { kind: 'deviation', date: day.date, type, summary, entries }
      : [];
  });
}

/** Returns the unrecorded prescriptions of a past day. Today's are due, not missing. */
export function listMissingPrescriptions(
  day: DailySummary,
  type: NutritionType,
): Prescription[] {
  return day.isPastDay ? day.nutrition[type].unrecordedPrescriptions : [];
}

function listNutritionExceptions(day: DailySummary): ReportException[] {
  const { date } = day;
  const skippedEntries = day.nutritionEntries.filter(
    entry => entry.givenMl === 0,
  );
  const missingPrescriptions = NUTRITION_TYPES.flatMap(type =>
    listMissingPrescriptions(day, type),
  );
  return [
    ...skippedEntries.map(entry => ({ kind: 'skipped' as const, date, entry })),
    ...listDeviations(day),
    ...missingPrescriptions.map(prescription => ({
      kind: 'notRecorded' as const,
      date,
      prescription,
    })),
  ];
}

/** Returns the exceptions that belong to `sections`, most recent first. */
export function listReportExceptions({
  period: { days },
  parameterSeries,
  profile,
  sections,
}: ReportData): ReportException[] {
  return [
    sections.includes('parameters')
      ? parameterSeries.flatMap(series =>
          listParameterExceptions(series, profile),
        )
      : [],
    sections.includes('fluids') ? days.flatMap(listTargetExceptions) : [],
    sections.includes('nutrition') ? days.flatMap(listNutritionExceptions) : [],
  ]
    .flat()
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date));
}
