import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/time/localDate';

type Props = { date: LocalDate };

export function DayEventsSection(_props: Props): ReactNode {
  return null;
}
