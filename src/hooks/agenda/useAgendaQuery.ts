import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import type { AgendaService } from '../../services/agenda.service';
import { useCurrentMinute } from '../useNow';
import { useServiceQuery } from '../useServiceQuery';

/**
 * Also reloads every minute, because an occurrence becomes missed without any write.
 * The previous key's data stays while a new key loads.
 */
export function useAgendaQuery<Data extends NonNullable<unknown>>(
  queryKey: QueryKey,
  loadData: (agenda: AgendaService) => Promise<Data>,
): UseQueryResult<Data> {
  const currentMinute = useCurrentMinute();
  return useServiceQuery(
    [...queryKey, currentMinute],
    ({ agenda }) => loadData(agenda),
    {
      keepsPreviousData: true,
    },
  );
}
