import { useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { MIN_TOUCH_TARGET } from '../constants/layout';
import type { ToastContent } from '../store/toast.slice';

export type ToastLayout = {
  bottomOffset: number;
  /** The view that the toast is positioned in. */
  containerRef: RefObject<View | null>;
  /** Controls that the toast should not cover. */
  avoidedViewRef?: RefObject<View | null>;
};

type VerticalSpan = { top: number; bottom: number };

function measureSpan(view: View): Promise<VerticalSpan> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

function isCoveredByToast(span: VerticalSpan, toastTop: number): boolean {
  return span.bottom > toastTop && span.top < toastTop + MIN_TOUCH_TARGET;
}

/** Returns `top` when the toast would cover the avoided view at the bottom edge only. */
export function useToastEdge(
  toast: ToastContent | null,
  { bottomOffset, containerRef, avoidedViewRef }: ToastLayout,
): 'top' | 'bottom' {
  const [isAtTop, setIsAtTop] = useState(false);

  useLayoutEffect(() => {
    if (!toast || !containerRef.current || !avoidedViewRef?.current) {
      return;
    }
    void Promise.all([
      measureSpan(containerRef.current),
      measureSpan(avoidedViewRef.current),
    ]).then(([container, avoided]) => {
      const defaultTop = container.bottom - bottomOffset - MIN_TOUCH_TARGET;
      setIsAtTop(
        isCoveredByToast(avoided, defaultTop) &&
          !isCoveredByToast(avoided, container.top),
      );
    });
  }, [toast, bottomOffset, containerRef, avoidedViewRef]);

  return isAtTop ? 'top' : 'bottom';
}
