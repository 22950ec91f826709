import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { toLocalDate, type LocalDate } from '../domain/time/localDate';
import { parseWallClockTime, toWallClockTime } from '../domain/time/wallClock';
import { useDependencies } from './useDependencies';

/** The clock is a query, so it also refreshes on foregrounding and after every write. */
function useClock<Value = Date>(select?: (now: Date) => Value): Value {
  const { getCurrentTime } = useDependencies();
  return useQuery({
    queryKey: ['clock'],
    queryFn: getCurrentTime,
    initialData: getCurrentTime,
    refetchInterval: () =>
      millisecondsInMinute -
      (getCurrentTime().getTime() % millisecondsInMinute),
    // With the default of 0, the first render's query expires before its component mounts.
    gcTime: millisecondsInMinute,
    select,
  }).data;
}

/** For display: it can be a minute old. A write uses `dependencies.getCurrentTime`. */
export function useNow(): Date {
  return useClock();
}

/** Returns the start of the current minute. Unlike `useNow`, it does not re-render after every write. */
export function useCurrentMinute(): Date {
  const wallClockTime = useClock(toWallClockTime);
  return useMemo(() => parseWallClockTime(wallClockTime), [wallClockTime]);
}

/** Re-renders only when the date changes. */
export function useToday(): LocalDate {
  return useClock(toLocalDate);
}
