import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  getOccurrenceKey,
  isUpcomingConsultation,
  type Occurrence,
} from '../../domain/agenda/occurrences';
import { toLocalDate } from '../../domain/time/localDate';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { joinDetails } from '../../helpers/text.helper';
import { useOutcomeAction } from '../../hooks/agenda/useOutcomeAction';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDayAndTime, formatRepeatRule } from '../../i18n/text/agendaText';
import { Badge } from '../Badge';
import { CheckCircle } from '../CheckCircle';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { getEventAppearance, STATUS_TONES } from './eventAppearance';

type Props = { occurrence: Occurrence; now: Date };

/** Memoized, so that marking one occurrence renders only its row. */
export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  now,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const navigation = useNavigation();
  const setOutcome = useOutcomeAction(occurrence);
  const { event, at, status } = occurrence;
  const today = toLocalDate(now);
  const isDone = status === 'done';
  const offersReport = isUpcomingConsultation(occurrence, now);
  const hasCheckbox = !offersReport || getDatePart(at) === today;

  const details = [
    format.time(getTimePart(at)),
    isDone ? t('agenda.doneDetail') : formatRepeatRule(event, localization),
    event.place,
  ];
  const checkbox = hasCheckbox && (
    <CheckCircle
      isChecked={isDone}
      accessibilityLabel={t('agenda.doneLabel', {
        title: event.title,
        when: formatDayAndTime(at, today, localization),
      })}
      onPress={() => setOutcome(isDone ? null : 'done')}
    />
  );
  const reportButton = offersReport && (
    <Touchable
      accessibilityLabel={t('agenda.prepareReport')}
      onPress={() => navigation.navigate('Report')}
      style={styles.reportButton}
    >
      <Badge label={t('agenda.prepareReport')} tone="blue" />
    </Touchable>
  );

  return (
    <ListRow
      {...getEventAppearance(event)}
      title={event.title}
      subtitle={joinDetails(details)}
      trailing={
        (status === 'missed' || status === 'skipped') && (
          <Badge
            label={t(`agenda.statuses.${status}`)}
            tone={STATUS_TONES[status]}
          />
        )
      }
      accessory={
        <>
          {checkbox}
          {reportButton}
        </>
      }
      onPress={() =>
        navigation.navigate('Occurrence', getOccurrenceKey(occurrence))
      }
    />
  );
});

const styles = StyleSheet.create({
  reportButton: { maxWidth: '100%', justifyContent: 'center' },
});
