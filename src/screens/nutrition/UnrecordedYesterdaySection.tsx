import type { ReactNode } from 'react';

export function UnrecordedYesterdaySection(): ReactNode {
  return null;
}
