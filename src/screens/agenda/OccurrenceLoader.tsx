import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecordScreen } from '../../components/RecordScreen';
import type {
  Occurrence,
  OccurrenceKey,
} from '../../domain/agenda/occurrences';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../types/navigation.type';

type Props = {
  occurrenceKey: OccurrenceKey;
  isSnapshot?: boolean;
  /** Renders a whole screen. */
  children(occurrence: Occurrence): ReactElement;
};

/** Loads an occurrence, which may no longer exist when a notification refers to it. */
export function OccurrenceLoader({
  occurrenceKey,
  isSnapshot = false,
  children,
}: Props): ReactElement {
  const { t } = useLocalization();
  const navigation =
    useNavigation<RootScreenProps<'Occurrence'>['navigation']>();
  const title = t('common.tabs.Agenda');
  const query = useServiceQuery(
    ['occurrence', occurrenceKey, isSnapshot],
    ({ agenda }) => agenda.findOccurrence(occurrenceKey),
    { isSnapshot },
  );

  const notFoundState = (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('agenda.notFoundTitle')}
      message={t('agenda.notFoundMessage')}
    >
      <Button
        label={t('agenda.openAgenda')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Agenda' })}
      />
    </EmptyState>
  );

  return (
    <RecordScreen title={title} query={query} notFoundState={notFoundState}>
      {children}
    </RecordScreen>
  );
}
