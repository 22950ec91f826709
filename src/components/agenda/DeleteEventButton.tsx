import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  getOccurrenceKey,
  type Occurrence,
} from '../../domain/agenda/occurrences';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { DeleteButton } from '../DeleteButton';

type Props = { occurrence: Occurrence };

/** Deletes the event from `occurrence` onward, and leaves the screen. */
export function DeleteEventButton({ occurrence }: Props): ReactElement {
  const { t } = useLocalization();
  const { agenda } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  function confirmSeriesDeletion(): Promise<boolean> {
    return requestConfirmation({
      title: t('agenda.deleteSeriesTitle'),
      message: t('agenda.deleteSeriesMessage'),
      confirmLabel: t('agenda.deleteSeries'),
      isDestructive: true,
    });
  }

  const deleteAction = useAction(async () => {
    if (
      occurrence.event.repeat !== 'none' &&
      !(await confirmSeriesDeletion())
    ) {
      return false;
    }
    // Leaving first keeps the "no longer here" state from appearing while reminders are cancelled.
    navigation.goBack();
    const undo = await agenda.deleteEvent(getOccurrenceKey(occurrence));
    return { message: t('agenda.toasts.deleted'), undo };
  });

  return (
    <DeleteButton
      onPress={() => navigation.isFocused() && deleteAction.run()}
    />
  );
}
