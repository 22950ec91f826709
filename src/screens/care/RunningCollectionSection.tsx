import type { ReactNode } from 'react';

export function RunningCollectionSection(): ReactNode {
  return null;
}
