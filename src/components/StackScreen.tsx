import type { ReactElement, ReactNode } from 'react';
import { Screen, type ScreenBodyProps } from './Screen';
import { StackHeader } from './StackHeader';

type Props = ScreenBodyProps & { title: string; headerAction?: ReactNode };

/** A pushed screen, with a back button. */
export function StackScreen({
  title,
  headerAction,
  ...bodyProps
}: Props): ReactElement {
  return (
    <Screen
      {...bodyProps}
      header={<StackHeader title={title} action={headerAction} />}
    />
  );
}
