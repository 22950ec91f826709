import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { toLocalDate, type LocalDate } from '../domain/time/localDate';
import { parseWallClockTime, toWallClockTime } from '../domain/time/wallClock';
import { useDependencies } from './useDependencies';

type ClockOptions<Value> = {
  select?(now: Date): Value;
  refetchInterval?(): number;
};

/** The clock is a query, so it also refreshes on foregrounding and after every write. */
function useClock<Value = Date>(options?: ClockOptions<Value>): Value {
  const { getCurrentTime } = useDependencies();
  return useQuery({
    queryKey: ['clock'],
    queryFn: getCurrentTime,
    initialData: getCurrentTime,
    // With the default of 0, the first render's query expires before its component mounts.
    gcTime: Infinity,
    ...options,
  }).data;
}

/** Refreshes the clock at the start of each minute. The app calls this once, because each caller runs a timer. */
export function useClockTimer(): void {
  const { getCurrentTime } = useDependencies();
  useClock({
    refetchInterval: () =>
      millisecondsInMinute -
      (getCurrentTime().getTime() % millisecondsInMinute),
  });
}

/** For display: it can be a minute old. A write uses `dependencies.getCurrentTime`. */
export function useNow(): Date {
  return useClock();
}

/** Returns the start of the current minute. Unlike `useNow`, it does not re-render after every write. */
export function useCurrentMinute(): Date {
  const wallClockTime = useClock({ select: toWallClockTime });
  return useMemo(() => parseWallClockTime(wallClockTime), [wallClockTime]);
}

/** Re-renders only when the date changes. */
export function useToday(): LocalDate {
  return useClock({ select: toLocalDate });
}
