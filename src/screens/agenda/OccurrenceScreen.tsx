import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OccurrenceDetails } from '../../components/agenda/OccurrenceDetails';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/StackScreen';
import {
  getOccurrenceKey,
  hasOutcome,
  isUpcomingAppointment,
  type Occurrence,
} from '../../domain/agenda/occurrences';
import { useOutcomeAction } from '../../hooks/agenda/useOutcomeAction';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.type';
import { OccurrenceLoader } from './OccurrenceLoader';

type Props = { occurrence: Occurrence };

function DeleteButton({ occurrence }: Props): ReactElement {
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
    <IconButton
      icon="trash-can-outline"
      tone="danger"
      accessibilityLabel={t('common.delete')}
      onPress={() => navigation.isFocused() && deleteAction.run()}
    />
  );
}

function OccurrenceActions({ occurrence }: Props): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const setOutcome = useOutcomeAction(occurrence);
  const editButton = (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() =>
        navigation.navigate('EventForm', getOccurrenceKey(occurrence))
      }
    />
  );

  if (hasOutcome(occurrence)) {
    return (
      <>
        {editButton}
        <Button
          variant="secondary"
          icon="undo"
          label={t(
            occurrence.status === 'done'
              ? 'agenda.markNotDone'
              : 'agenda.unskip',
          )}
          onPress={() => setOutcome(null)}
        />
      </>
    );
  }
  return (
    <>
      <ButtonRow>
        {editButton}
        <Button
          variant="secondary"
          label={t('agenda.skip')}
          onPress={() => setOutcome('skipped')}
        />
      </ButtonRow>
      <Button
        icon="check"
        label={t('agenda.markDone')}
        onPress={() => setOutcome('done')}
      />
    </>
  );
}

export function OccurrenceScreen({
  navigation,
  route,
}: RootScreenProps<'Occurrence'>): ReactElement {
  const { t } = useLocalization();
  const now = useNow();

  return (
    <OccurrenceLoader occurrenceKey={route.params}>
      {occurrence => (
        <StackScreen
          title={t(`agenda.kinds.${occurrence.event.kind}`)}
          headerAction={<DeleteButton occurrence={occurrence} />}
          footer={<OccurrenceActions occurrence={occurrence} />}
        >
          <OccurrenceDetails occurrence={occurrence} />
          {isUpcomingAppointment(occurrence, now) && (
            <ListCard>
              <ListRow
                icon="file-document-outline"
                tone="blue"
                title={t('agenda.prepareReport')}
                subtitle={t('agenda.prepareReportHint')}
                onPress={() => navigation.navigate('Report')}
              />
            </ListCard>
          )}
        </StackScreen>
      )}
    </OccurrenceLoader>
  );
}
