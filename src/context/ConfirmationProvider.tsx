import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ConfirmationSheet,
  type Confirmation,
} from '../components/ConfirmationSheet';
import { ConfirmationContext, type RequestConfirmation } from './appContexts';

type Props = { children: ReactNode };

type PendingRequest = {
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
};

export function ConfirmationProvider({ children }: Props): ReactElement {
  const [queue, setQueue] = useState<PendingRequest[]>([]);
  const [answer, setAnswer] = useState<boolean | null>(null);
  const [request] = queue;

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve =>
        setQueue(requests => [...requests, { confirmation, resolve }]),
      ),
    [],
  );

  function resolveRequest(): void {
    request?.resolve(answer === true);
    setQueue(requests => requests.slice(1));
    setAnswer(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationSheet
          {...request.confirmation}
          isVisible={answer === null}
          // A second tap during the closing animation must not change the answer.
          onAnswer={isConfirmed =>
            setAnswer(firstAnswer => firstAnswer ?? isConfirmed)
          }
          onHidden={resolveRequest}
        />
      )}
    </ConfirmationContext>
  );
}
