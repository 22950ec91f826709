import type { Profile } from '../domain/entities/profile';
import {
  computePeriodSummary,
  type PeriodRecords,
  type PeriodSummary,
} from '../domain/summary/periodSummary';
import type { DailySummary } from '../domain/summary/dailySummary';
import type { CareTargets } from '../domain/summary/targetStatus';
import {
  addDaysToDate,
  type DateRange,
  type LocalDate,
} from '../domain/time/localDate';
import type { Connection } from '../storage/database';
import { listActiveInfusions } from '../storage/repositories/activeInfusion.repository';
import { findLastEntryDate } from '../storage/repositories/diaryRecords.repository';
import {
  findFirstEntryDate,
  listNutritionEntries,
} from '../storage/repositories/nutritionEntry.repository';
import { findPresetParameter } from '../storage/repositories/parameter.repository';
import {
  findLatestParameterValue,
  listParameterValues,
} from '../storage/repositories/parameterValue.repository';
import { listPrescriptionsInRange } from '../storage/repositories/prescription.repository';
import { findProfile } from '../storage/repositories/profile.repository';
import { listQolEntries } from '../storage/repositories/qolEntry.repository';
import { listDailySubtotals } from '../storage/repositories/subtotal.repository';
import type { ServiceContext } from './serviceContext';

export type SummaryService = {
  getPeriodSummary(range: DateRange): Promise<PeriodSummary>;
  getDailySummary(date: LocalDate): Promise<DailySummary>;
  findLastEntryDate(): Promise<LocalDate | null>;
};

const NO_TARGETS: CareTargets = {
  minUrineMl: null,
  maxStoolMl: null,
  maxOtherDrinksMl: null,
};

async function loadWeights(
  connection: Connection,
  range: DateRange,
  profile: Profile | null,
): Promise<Pick<PeriodRecords, 'weightValues' | 'initialWeightKg'>> {
  const profileWeightKg = profile?.weightKg ?? null;
  const parameter = await findPresetParameter(connection, 'weight');
  if (parameter === null) {
    return { weightValues: [], initialWeightKg: profileWeightKg };
  }
  const earlierWeight = await findLatestParameterValue(
    connection,
    parameter.id,
    addDaysToDate(range.from, -1),
  );
  return {
    weightValues: await listParameterValues(connection, range, parameter.id),
    initialWeightKg: earlierWeight?.value ?? profileWeightKg,
  };
}

async function loadPeriodSummary(
  connection: Connection,
  range: DateRange,
  today: LocalDate,
): Promise<PeriodSummary> {
  const profile = await findProfile(connection);
  const records: PeriodRecords = {
    nutritionEntries: await listNutritionEntries(connection, range),
    subtotals: await listDailySubtotals(connection, range),
    qolEntries: await listQolEntries(connection, range),
    ...(await loadWeights(connection, range, profile)),
    firstEntryDates: {
      PN: await findFirstEntryDate(connection, 'PN'),
      EN: await findFirstEntryDate(connection, 'EN'),
    },
  };
  return computePeriodSummary(range, records, {
    today,
    targets: profile ?? NO_TARGETS,
    prescriptions: await listPrescriptionsInRange(connection, range),
    activeInfusions: await listActiveInfusions(connection),
  });
}

export function createSummaryService({
  database,
  getToday,
}: ServiceContext): SummaryService {
  function getPeriodSummary(range: DateRange): Promise<PeriodSummary> {
    return database.runQuery(connection =>
      loadPeriodSummary(connection, range, getToday()),
    );
  }

  async function getDailySummary(date: LocalDate): Promise<DailySummary> {
    const { days } = await getPeriodSummary({ from: date, to: date });
    return days[0]!;
  }

  return {
    getPeriodSummary,
    getDailySummary,
    findLastEntryDate: database.bindQuery(findLastEntryDate),
  };
}
