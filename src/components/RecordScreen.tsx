import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { QueryScreen } from './QueryScreen';
import { StackScreen } from './StackScreen';

type Props<Entity> = {
  /** The header's title while there is no record to render. */
  title: string;
  query: UseQueryResult<Entity | null>;
  /** Shown when `query` resolves to null. */
  notFoundState: ReactNode;
  /** Renders a whole screen. */
  children(record: Entity): ReactNode;
};

/** A `QueryScreen` for one record, which may have been deleted. */
export function RecordScreen<Entity>({
  title,
  query,
  notFoundState,
  children,
}: Props<Entity>): ReactElement {
  return (
    <QueryScreen title={title} query={query}>
      {record =>
        record === null ? (
          <StackScreen title={title}>{notFoundState}</StackScreen>
        ) : (
          children(record)
        )
      }
    </QueryScreen>
  );
}
