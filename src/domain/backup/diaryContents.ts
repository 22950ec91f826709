import type { DiaryRecords } from '../entities/diaryRecords';
import type { LocalDate } from '../time/localDate';
import { getDatePart } from '../time/wallClock';
import type { CollectionName } from './recordSchemas';

/** What a diary or a backup holds, as the user counts it. */
export type DiaryContents = {
  entryCount: number;
  prescriptionCount: number;
  eventCount: number;
  photoCount: number;
  lastEntryDate: LocalDate | null;
};

type ListName = Exclude<CollectionName, 'profile'>;

export function findLatestDate(dates: (LocalDate | null)[]): LocalDate | null {
  return dates.reduce(
    (latest, date) => (date !== null && date > (latest ?? '') ? date : latest),
    null,
  );
}

export function createDiaryContents(
  getRecordCount: (collection: ListName) => number,
  lastEntryDate: LocalDate | null,
): DiaryContents {
  return {
    entryCount:
      getRecordCount('nutritionEntries') +
      getRecordCount('intakeOutputs') +
      getRecordCount('qolEntries') +
      getRecordCount('parameterValues'),
    prescriptionCount: getRecordCount('prescriptions'),
    eventCount: getRecordCount('events'),
    photoCount: getRecordCount('photos'),
    lastEntryDate,
  };
}

export function summarizeRecords(records: DiaryRecords): DiaryContents {
  const entryDates = [
    records.nutritionEntries.map(entry => entry.date),
    records.intakeOutputs.map(entry => getDatePart(entry.at)),
    records.qolEntries.map(entry => entry.date),
    records.parameterValues.map(value => getDatePart(value.at)),
  ];
  return createDiaryContents(
    collection => records[collection].length,
    findLatestDate(entryDates.map(findLatestDate)),
  );
}
