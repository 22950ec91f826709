import type { ReactNode } from 'react';

export function RunningInfusionsSection(): ReactNode {
  return null;
}
