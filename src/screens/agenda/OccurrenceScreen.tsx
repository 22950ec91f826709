import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DeleteEventButton } from '../../components/agenda/DeleteEventButton';
import { OccurrenceDetails } from '../../components/agenda/OccurrenceDetails';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/StackScreen';
import {
  getOccurrenceKey,
  hasOutcome,
  isUpcomingConsultation,
  type Occurrence,
} from '../../domain/agenda/occurrences';
import { useOutcomeAction } from '../../hooks/agenda/useOutcomeAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../types/navigation.type';
import { OccurrenceLoader } from './OccurrenceLoader';

type Props = { occurrence: Occurrence };

function OccurrenceView({ occurrence }: Props): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const now = useNow();
  const setOutcome = useOutcomeAction(occurrence);

  const mainButton = hasOutcome(occurrence) ? (
    <Button
      variant="secondary"
      icon="undo"
      label={t(
        occurrence.status === 'done' ? 'agenda.markNotDone' : 'agenda.unskip',
      )}
      onPress={() => setOutcome(null)}
    />
  ) : (
    <Button
      icon="check"
      label={t('agenda.markDone')}
      onPress={() => setOutcome('done')}
    />
  );

  return (
    <StackScreen
      title={t(`agenda.kinds.${occurrence.event.kind}`)}
      headerAction={<DeleteEventButton occurrence={occurrence} />}
      footer={mainButton}
    >
      <OccurrenceDetails occurrence={occurrence} />
      {isUpcomingConsultation(occurrence, now) && (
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
      <ButtonRow>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate('EventForm', getOccurrenceKey(occurrence))
          }
        />
        {!hasOutcome(occurrence) && (
          <Button
            variant="secondary"
            icon="debug-step-over"
            label={t('agenda.skip')}
            onPress={() => setOutcome('skipped')}
          />
        )}
      </ButtonRow>
    </StackScreen>
  );
}

export function OccurrenceScreen({
  route,
}: RootScreenProps<'Occurrence'>): ReactElement {
  return (
    <OccurrenceLoader occurrenceKey={route.params}>
      {occurrence => <OccurrenceView occurrence={occurrence} />}
    </OccurrenceLoader>
  );
}
