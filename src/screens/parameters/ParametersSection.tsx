import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/time/localDate';

type Props = { date: LocalDate };

export function ParametersSection(_props: Props): ReactNode {
  return null;
}
