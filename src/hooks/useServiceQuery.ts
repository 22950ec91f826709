import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Services } from '../services/createServices';
import { useServices } from './useServices';

type Options = {
  isEnabled?: boolean;
  /** Keeps showing the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
  /** Loads once and ignores later writes, for the record that a form opens with. */
  isSnapshot?: boolean;
};

/**
 * Reads through the services. Every write and every foregrounding makes the result
 * stale, and it reloads when its screen has focus. `loadData` must not resolve to undefined.
 */
export function useServiceQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  loadData: (services: Services) => Promise<Data>,
  {
    isEnabled = true,
    keepsPreviousData = false,
    isSnapshot = false,
  }: Options = {},
): UseQueryResult<Data> {
  const services = useServices();
  const isFocused = useIsFocused();
  return useQuery<Data>({
    queryKey,
    queryFn: () => loadData(services),
    enabled: ({ state }) =>
      isEnabled && isFocused && !(isSnapshot && state.data !== undefined),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
