import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingSkeleton } from './LoadingSkeleton';
import { StackScreen } from './StackScreen';

type Props<Data> = {
  /** The header's title until the data has loaded. */
  title: string;
  query: UseQueryResult<Data>;
  /** Renders a whole screen. */
  children(data: Data): ReactNode;
};

/** Loads the data that a form opens with. A failed refetch never unmounts the form. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <StackScreen title={title}>
      {query.isError ? (
        <ErrorState onRetry={query.refetch} />
      ) : (
        <LoadingSkeleton />
      )}
    </StackScreen>
  );
}
