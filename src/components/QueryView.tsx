import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingSkeleton } from './LoadingSkeleton';

type Props<Data> = {
  query: UseQueryResult<Data>;
  skeletonRowCount?: number;
  children(data: Data): ReactNode;
};

/** A failed refetch also shows the error, because the previous data may be out of date. */
export function QueryView<Data>({
  query,
  skeletonRowCount,
  children,
}: Props<Data>): ReactNode {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingSkeleton rowCount={skeletonRowCount} />;
  }
  return children(query.data);
}
