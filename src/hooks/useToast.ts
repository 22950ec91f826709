import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../store/store';
import { setToast, type ToastContent } from '../store/toast.slice';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

export function useToast(): (toast: ToastContent) => void {
  const dispatch = useDispatch();
  return useCallback(toast => void dispatch(setToast(toast)), [dispatch]);
}

/** Announces each toast to screen readers, then hides it. The app calls this once. */
export function useToastLifecycle(): void {
  const dispatch = useDispatch();
  const toast = useAppSelector(state => state.toast.current);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.undo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => dispatch(setToast(null)), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dispatch]);
}
