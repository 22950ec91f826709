import { NUTRITION_TYPES, type NutritionType } from '../entities/category';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Parameter } from '../entities/parameter';
import type { Prescription } from '../entities/prescription';
import type { ReportSection } from '../entities/report';
import { getRangeFlag, type RangeFlag } from '../parameters/rangeFlag';
import type { DailySummary } from '../summary/dailySummary';
import type { TargetStatuses } from '../summary/targetStatus';
import type { LocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';
import type { ParameterSeries } from './parameterSeries';

export type ReportException = { date: LocalDate } & (
  | { kind: 'parameter'; flag: RangeFlag; parameter: Parameter; value: number }
  | {
      kind: 'target';
      flag: RangeFlag;
      target: keyof TargetStatuses;
      countedMl: number;
      targetMl: number;
    }
  | { kind: 'skipped'; entry: NutritionEntry }
  | { kind: 'notRecorded'; prescription: Prescription }
);

const TARGETS = ['urine', 'stool', 'drink'] as const;

function listParameterExceptions({
  parameter,
  values,
}: ParameterSeries): ReportException[] {
  return [...values].reverse().flatMap(({ at, value }) => {
    const flag = getRangeFlag(value, parameter);
    return flag
      ? { kind: 'parameter', date: getDatePart(at), flag, parameter, value }
      : [];
  });
}

function listTargetExceptions({
  date,
  targets,
}: DailySummary): ReportException[] {
  return TARGETS.flatMap(target => {
    const status = targets[target];
    if (!status?.flag || status.countedMl === null) {
      return [];
    }
    const { flag, countedMl, targetMl } = status;
    return { kind: 'target', date, flag, target, countedMl, targetMl };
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
    ...missingPrescriptions.map(prescription => ({
      kind: 'notRecorded' as const,
      date,
      prescription,
    })),
  ];
}

/** Returns the exceptions that belong to `sections`, most recent first. */
export function listReportExceptions(
  days: DailySummary[],
  parameterSeries: ParameterSeries[],
  sections: ReportSection[],
): ReportException[] {
  return [
    sections.includes('parameters')
      ? parameterSeries.flatMap(listParameterExceptions)
      : [],
    sections.includes('fluids') ? days.flatMap(listTargetExceptions) : [],
    sections.includes('nutrition') ? days.flatMap(listNutritionExceptions) : [],
  ]
    .flat()
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date));
}
