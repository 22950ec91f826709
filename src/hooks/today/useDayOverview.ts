import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { IntakeOutput } from '../../domain/entities/intakeOutput';
import { addIntakeOutputToSummary } from '../../domain/summary/dailySummary';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import {
  type DayOverview,
  loadDayOverview,
} from '../../services/loadDayOverview';
import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useServiceQuery } from '../useServiceQuery';

const QUERY_NAME = 'dayOverview';

export function useDayOverview(date: LocalDate): UseQueryResult<DayOverview> {
  // At midnight a day becomes a past day, which changes its states and flags.
  const today = useToday();
  return useServiceQuery([QUERY_NAME, date, today], services =>
    loadDayOverview(services, date),
  );
}

/** Returns a function that shows a committed entry without waiting for the reload that its commit started. */
export function useAddToDayOverview(): (entry: IntakeOutput) => void {
  const queryClient = useQueryClient();
  const profile = useProfile();

  function addEntry(overview: DayOverview, entry: IntakeOutput): DayOverview {
    if (overview.intakeOutputs.some(({ id }) => id === entry.id)) {
      return overview;
    }
    return {
      ...overview,
      summary: addIntakeOutputToSummary(overview.summary, entry, profile),
      intakeOutputs: [...overview.intakeOutputs, entry],
    };
  }

  return entry =>
    queryClient.setQueriesData<DayOverview>(
      // An inactive query is not reloading, and setting its data would mark it as fresh.
      { queryKey: [QUERY_NAME, getDatePart(entry.at)], type: 'active' },
      overview => overview && addEntry(overview, entry),
    );
}
