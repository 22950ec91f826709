import type { UseQueryResult } from '@tanstack/react-query';
import { useServiceQuery } from './useServiceQuery';

export function useLatestWeight(): UseQueryResult<number | null> {
  return useServiceQuery(['latestWeightKg'], services =>
    services.profile.findLatestWeightKg(),
  );
}
