import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import {
  type EntryDraft,
  listExistingEntryDrafts,
  listNewEntryDrafts,
  type NutritionDayRecords,
} from '../../domain/nutrition/entryDrafts';
import type { LocalDate } from '../../domain/time/localDate';
import { useDependencies } from '../useDependencies';
import { useServiceQuery } from '../useServiceQuery';

/** What the nutrition form opens with. */
export type NutritionFormSource = {
  /** Null for a new entry. */
  entry: NutritionEntry | null;
  initialDay: NutritionDayRecords;
  initialPrescriptionId: string | undefined;
};

type EntryDrafts = {
  /** The records of the selected date, without the entry in the form. */
  day: NutritionDayRecords;
  dayQuery: UseQueryResult;
  drafts: EntryDraft[];
  selectedDraft: EntryDraft;
  selectDate(date: LocalDate): void;
  selectDraft(draft: EntryDraft): void;
};

/** Lists the bags offered on the form's date. A selection that the date does not offer falls back to its default bag. */
export function useEntryDrafts({
  entry,
  initialDay,
  initialPrescriptionId,
}: NutritionFormSource): EntryDrafts {
  const { generateId, getCurrentTime } = useDependencies();
  const [entryId] = useState(() => entry?.id ?? generateId());
  const [openedAt] = useState(getCurrentTime);
  const [date, setDate] = useState(initialDay.date);
  const [prescriptionId, setPrescriptionId] = useState<
    string | null | undefined
  >(initialPrescriptionId);
  const dayQuery = useServiceQuery(
    ['nutritionDayRecords', initialDay.type, date],
    services => services.nutrition.getDayRecords(initialDay.type, date),
    { keepsPreviousData: true },
  );

  const records = dayQuery.data ?? initialDay;
  const day = {
    ...records,
    entries: records.entries.filter(({ id }) => id !== entryId),
  };
  const drafts = entry
    ? listExistingEntryDrafts(entry, day)
    : listNewEntryDrafts(day, entryId, openedAt);

  return {
    day,
    dayQuery,
    drafts,
    selectedDraft:
      drafts.find(draft => draft.prescriptionId === prescriptionId) ??
      drafts[0]!,
    selectDate: setDate,
    selectDraft: draft => setPrescriptionId(draft.prescriptionId),
  };
}
