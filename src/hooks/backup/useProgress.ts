import { useState } from 'react';
import type { ProgressListener } from '../../types/files.type';

/** Keeps a whole percentage, so that a task renders at most a hundred times. */
export function useProgress(): [percentage: number, ProgressListener] {
  const [percentage, setPercentage] = useState(0);
  return [percentage, fraction => setPercentage(Math.floor(fraction * 100))];
}
