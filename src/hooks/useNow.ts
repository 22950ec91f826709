import { useQuery } from '@tanstack/react-query';
import { toLocalDate, type LocalDate } from '../domain/time/localDate';
import { useDependencies } from './useDependencies';

const MINUTE_MS = 60_000;

/** The clock is a query, so it also refreshes on foregrounding and after every write. */
function useClock<Value = Date>(select?: (now: Date) => Value): Value {
  const { getCurrentTime } = useDependencies();
  return useQuery({
    queryKey: ['clock'],
    queryFn: getCurrentTime,
    initialData: getCurrentTime,
    refetchInterval: () => MINUTE_MS - (getCurrentTime().getTime() % MINUTE_MS),
    select,
  }).data;
}

/** For display: it can be a minute old. A write uses `dependencies.getCurrentTime`. */
export function useNow(): Date {
  return useClock();
}

/** Re-renders only when the date changes. */
export function useToday(): LocalDate {
  return useClock(toLocalDate);
}
