import {
  ConfirmationContext,
  useRequiredContext,
  type RequestConfirmation,
} from '../context/appContexts';

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
