import type { UseQueryResult } from '@tanstack/react-query';
import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import { useServiceQuery } from '../useServiceQuery';

export function useRunningInfusions(): UseQueryResult<ActiveInfusion[]> {
  return useServiceQuery(['runningInfusions'], services =>
    services.infusions.listRunningInfusions(),
  );
}
