import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../store/store';
import { setToast, type ToastContent } from '../store/toast.slice';
import { useDependencies } from './useDependencies';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

export function useToast(): (toast: ToastContent) => void {
  const dispatch = useDispatch();
  return useCallback(toast => void dispatch(setToast(toast)), [dispatch]);
}

/** Announces each toast to screen readers, then hides it. The app calls this once. */
export function useToastLifecycle(): void {
  const dispatch = useDispatch();
  const { system } = useDependencies();
  const toast = useAppSelector(state => state.toast.current);

  useEffect(() => {
    if (!toast) {
      return;
    }
    system.announceMessage(toast.message);
    const durationMs =
      toast.undo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutIdPromise = system
      .getAccessibleTimeoutMs(durationMs)
      .then(timeoutMs => setTimeout(() => dispatch(setToast(null)), timeoutMs));
    return () => void timeoutIdPromise.then(clearTimeout);
  }, [toast, system, dispatch]);
}
