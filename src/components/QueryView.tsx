import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingSkeleton } from './LoadingSkeleton';

type Props<Data> = {
  query: UseQueryResult<Data>;
  skeletonRowCount?: number;
  /** Defaults to a list of `skeletonRowCount` rows. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** A failed refetch also shows the error, because the previous data may be out of date. */
export function QueryView<Data>({
  query,
  skeletonRowCount,
  skeleton = <LoadingSkeleton rowCount={skeletonRowCount} />,
  children,
}: Props<Data>): ReactNode {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return skeleton;
  }
  return children(query.data);
}
