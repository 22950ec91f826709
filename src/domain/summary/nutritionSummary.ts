import {
  groupByKey,
  sumKnownNumbers,
  sumNumbers,
} from '../../helpers/array.helper';
import type { ActiveInfusion } from '../entities/activeInfusion';
import type { NutritionEntry } from '../entities/nutritionEntry';
import type { Prescription } from '../entities/prescription';
import { isLateStart, omitLateStarts } from '../nutrition/lateStart';

type NutritionState =
  'recorded' | 'skipped' | 'running' | 'due' | 'notRecorded' | 'notPrescribed';

/** One day's figures for one nutrition type. Volumes and energy are null without an entry. */
export type NutritionSummary = {
  state: NutritionState;
  givenMl: number | null;
  prescribedMl: number | null;
  /** Null also when the energy of any volume given is unknown. */
  givenKcal: number | null;
  prescribedKcal: number | null;
  adherencePercent: number | null;
  /** Distinct prescriptions recorded. An entry without a prescription counts as one. */
  recordedCount: number;
  runningCount: number;
  /** True when one of the day's bags is the previous evening's, connected after midnight. */
  hasLateStart: boolean;
  /** Scheduled, but neither recorded, running nor replaced by another bag. */
  unrecordedPrescriptions: Prescription[];
};

type NutritionDay = {
  entries: NutritionEntry[];
  runningInfusions: ActiveInfusion[];
  scheduledPrescriptions: Prescription[];
  isPastDay: boolean;
};

/** Returns null when nothing was prescribed. */
export function computeAdherencePercent(
  givenMl: number,
  prescribedMl: number,
): number | null {
  return prescribedMl === 0 ? null : Math.round((givenMl * 100) / prescribedMl);
}

function getPrescriptionKey(record: NutritionEntry | ActiveInfusion): string {
  return record.prescriptionId ?? `unprescribed:${record.id}`;
}

/** Keeps the entry with the largest prescribed volume of each prescription. */
function selectOnePerPrescription(entries: NutritionEntry[]): NutritionEntry[] {
  return [...groupByKey(entries, getPrescriptionKey).values()].map(group =>
    group.reduce((largest, entry) =>
      entry.prescribedMl > largest.prescribedMl ? entry : largest,
    ),
  );
}

/** A sum that omitted a volume of unknown energy would understate the day, so it is null. */
function sumEnergy(
  portions: { volumeMl: number; kcal: number | null }[],
): number | null {
  const hasUnknownEnergy = portions.some(
    ({ volumeMl, kcal }) => volumeMl > 0 && kcal === null,
  );
  const hasKnownEnergy = portions.some(({ kcal }) => kcal !== null);
  return hasKnownEnergy && !hasUnknownEnergy
    ? sumNumbers(portions.map(({ kcal }) => kcal ?? 0))
    : null;
}

function listUnrecordedPrescriptions(day: NutritionDay): Prescription[] {
  const entries = day.isPastDay
    ? day.entries
    : omitLateStarts(day.entries, day.scheduledPrescriptions);
  const coveredKeys = new Set(
    [...entries, ...day.runningInfusions].map(getPrescriptionKey),
  );
  const unrecordedCount = Math.max(
    0,
    day.scheduledPrescriptions.length - coveredKeys.size,
  );
  return day.scheduledPrescriptions
    .filter(prescription => !coveredKeys.has(prescription.id))
    .slice(0, unrecordedCount);
}

function getNutritionState(day: NutritionDay): NutritionState {
  if (day.entries.length > 0) {
    return day.entries.some(entry => entry.givenMl > 0)
      ? 'recorded'
      : 'skipped';
  }
  if (day.runningInfusions.length > 0) {
    return 'running';
  }
  if (day.scheduledPrescriptions.length === 0) {
    return 'notPrescribed';
  }
  return day.isPastDay ? 'notRecorded' : 'due';
}

export function computeNutritionSummary(day: NutritionDay): NutritionSummary {
  const { entries } = day;
  const distinctEntries = selectOnePerPrescription(entries);
  const givenMl = sumKnownNumbers(entries.map(entry => entry.givenMl));
  const prescribedMl = sumKnownNumbers(
    distinctEntries.map(entry => entry.prescribedMl),
  );

  return {
    state: getNutritionState(day),
    givenMl,
    prescribedMl,
    givenKcal: sumEnergy(
      entries.map(entry => ({ volumeMl: entry.givenMl, kcal: entry.kcal })),
    ),
    prescribedKcal: sumEnergy(
      distinctEntries.map(entry => ({
        volumeMl: entry.prescribedMl,
        kcal: entry.prescribedKcal,
      })),
    ),
    adherencePercent: computeAdherencePercent(givenMl ?? 0, prescribedMl ?? 0),
    recordedCount: distinctEntries.length,
    runningCount: day.runningInfusions.length,
    hasLateStart: [...entries, ...day.runningInfusions].some(record =>
      isLateStart(record, day.scheduledPrescriptions),
    ),
    unrecordedPrescriptions: listUnrecordedPrescriptions(day),
  };
}
