import type { ReactElement } from 'react';
import type { Occurrence } from '../../domain/agenda/occurrences';
import { ListCard } from '../ListCard';
import { OccurrenceRow } from './OccurrenceRow';

type Props = {
  /** The occurrences of one day, so each event appears once. */
  occurrences: Occurrence[];
  now: Date;
};

export function OccurrenceCard({ occurrences, now }: Props): ReactElement {
  return (
    <ListCard>
      {occurrences.map(occurrence => (
        <OccurrenceRow
          key={occurrence.event.id}
          occurrence={occurrence}
          now={now}
        />
      ))}
    </ListCard>
  );
}
