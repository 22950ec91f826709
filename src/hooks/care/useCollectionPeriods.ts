import type { UseQueryResult } from '@tanstack/react-query';
import type { CollectionPeriod } from '../../domain/entities/collectionPeriod';
import { useServiceQuery } from '../useServiceQuery';

export function useCollectionPeriods(): UseQueryResult<CollectionPeriod[]> {
  return useServiceQuery(['collectionPeriods'], services =>
    services.collections.listPeriods(),
  );
}
