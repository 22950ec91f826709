import type { ReactNode } from 'react';
import type { DailySummary } from '../../domain/summary/dailySummary';

type Props = { summary: DailySummary };

export function NutritionSection(_props: Props): ReactNode {
  return null;
}
