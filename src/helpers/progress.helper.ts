import type { ProgressListener } from '../types/files.type';

const YIELD_INTERVAL_MS = 50;

/** Adds `unitCount` to the completed units of a task. */
export type ProgressCounter = (unitCount: number) => Promise<void>;

export function ignoreProgress(): void {}

/** Returns the listener for a step that spans `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start * (1 - fraction) + end * fraction);
}

/** Awaiting the counter also yields to the event loop at intervals, so that the screen can render. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): ProgressCounter {
  let completedCount = 0;
  let lastYieldTime = Date.now();

  return async unitCount => {
    completedCount += unitCount;
    onProgress(completedCount / totalCount);
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
  };
}
