import type { ReactNode } from 'react';

export function BackupPromptSection(): ReactNode {
  return null;
}
