import {
  getOccurrenceKey,
  type Occurrence,
} from '../../domain/agenda/occurrences';
import type { EventOutcome } from '../../domain/entities/event';
import { useAction } from '../useAction';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

type SetOutcome = (status: EventOutcome['status'] | null) => void;

/** Returns the function that stores or removes the outcome of `occurrence`, with an undo toast. */
export function useOutcomeAction(occurrence: Occurrence): SetOutcome {
  const { t } = useLocalization();
  const { agenda } = useServices();
  const { title } = occurrence.event;

  return useAction(async (status: EventOutcome['status'] | null) => ({
    undo: await agenda.setOutcome(getOccurrenceKey(occurrence), status),
    message: t(`agenda.toasts.${status ?? 'cleared'}`, { title }),
  })).run;
}
