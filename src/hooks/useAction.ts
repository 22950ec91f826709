import { useRef, useState } from 'react';
import type { ToastContent } from '../store/toast.slice';
import { useDependencies } from './useDependencies';
import { useLocalization } from './useLocalization';
import { useToast } from './useToast';

/** The toast to show, nothing for success without a toast, or false when the user declined. */
export type ActionResult = ToastContent | false | void;

type Options = {
  /** Replaces the error toast. */
  onError?(error: unknown): void;
  /** Runs every call, for a button whose every tap counts. `isRunning` then stays false. */
  allowsConcurrentRuns?: boolean;
};

type Action<Arguments extends unknown[]> = {
  /** Does nothing while a previous call is still running. */
  run(...args: Arguments): void;
  isRunning: boolean;
};

/** Runs a write that the user asked for, with a haptic on success and a toast on failure. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<ActionResult>,
  { onError, allowsConcurrentRuns = false }: Options = {},
): Action<Arguments> {
  const { t } = useLocalization();
  const { system } = useDependencies();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function reportResult(result: ActionResult): void {
    if (result !== false) {
      system.playHapticFeedback();
    }
    if (result) {
      showToast(result);
    }
  }

  function showErrorToast(): void {
    showToast({ message: t('common.errors.actionFailed'), isError: true });
  }

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    updateIsRunning(!allowsConcurrentRuns);
    try {
      reportResult(await performAction(...args));
    } catch (error) {
      (onError ?? showErrorToast)(error);
    } finally {
      updateIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
