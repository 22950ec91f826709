import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DateBar } from '../../components/today/DateBar';
import { WeekStrip } from '../../components/today/WeekStrip';
import { spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useServiceQuery } from '../../hooks/useServiceQuery';

export function DateSection(): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const { selectedDate, selectDate } = useSelectedDate();
  const { data: lastEntryDate } = useServiceQuery(
    ['lastEntryDate'],
    ({ summaries }) => summaries.findLastEntryDate(),
  );
  // After travel west, entries can have tomorrow's date.
  const maximumDate =
    lastEntryDate && lastEntryDate > today ? lastEntryDate : today;
  const selection = { selectedDate, maximumDate, onSelect: selectDate };
  return (
    <>
      <DateBar {...selection} today={today} />
      <WeekStrip {...selection} />
      {selectedDate !== today && (
        <Button
          variant="text"
          icon="calendar-today"
          label={t('today.backToToday')}
          onPress={() => selectDate(today)}
          style={styles.todayButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  todayButton: {
    alignSelf: 'center',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
});
