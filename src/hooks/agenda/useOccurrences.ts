import type { Occurrence } from '../../domain/agenda/occurrences';
import type { DateRange } from '../../domain/time/localDate';
import { useAgendaQuery } from './useAgendaQuery';

type OccurrencesQuery = {
  /** Undefined while the range is loading. */
  occurrences: Occurrence[] | undefined;
  isError: boolean;
  refetch(): void;
};

export function useOccurrences(range: DateRange): OccurrencesQuery {
  const { data, isError, refetch } = useAgendaQuery(
    ['occurrences', range],
    async agenda => ({
      ...range,
      occurrences: await agenda.listOccurrences(range),
    }),
  );
  // The data of the previous range would make this one look empty.
  const isLoaded = data?.from === range.from && data.to === range.to;
  return {
    occurrences: isLoaded ? data.occurrences : undefined,
    isError,
    refetch,
  };
}
