import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Renders `children` after the rest of the screen, in a pass that a tap can interrupt. */
export function Deferred({ children }: Props): ReactNode {
  return useDeferredValue(children, null);
}
