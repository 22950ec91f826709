import { useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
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

function isCovered(span: VerticalSpan, top: number, height: number): boolean {
  return span.bottom > top && span.top < top + height;
}

/** Returns `top` when the toast would cover the avoided view at the bottom edge only. */
export function useToastEdge(
  toast: ToastContent | null,
  toastRef: RefObject<View | null>,
  { bottomOffset, containerRef, avoidedViewRef }: ToastLayout,
): 'top' | 'bottom' {
  const [isAtTop, setIsAtTop] = useState(false);

  useLayoutEffect(() => {
    if (
      !toast ||
      !toastRef.current ||
      !containerRef.current ||
      !avoidedViewRef?.current
    ) {
      return;
    }
    void Promise.all([
      measureSpan(toastRef.current),
      measureSpan(containerRef.current),
      measureSpan(avoidedViewRef.current),
    ]).then(([toastSpan, container, avoided]) => {
      const height = toastSpan.bottom - toastSpan.top;
      const defaultTop = container.bottom - bottomOffset - height;
      setIsAtTop(
        isCovered(avoided, defaultTop, height) &&
          !isCovered(avoided, container.top, height),
      );
    });
  }, [toast, toastRef, bottomOffset, containerRef, avoidedViewRef]);

  return isAtTop ? 'top' : 'bottom';
}
