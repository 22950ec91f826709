import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DateBar } from '../../components/today/DateBar';
import { WeekStrip } from '../../components/today/WeekStrip';
import { spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useSelectedDate } from '../../hooks/useSelectedDate';

export function DateSection(): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const { selectedDate, selectDate } = useSelectedDate();
  const selection = { selectedDate, today, onSelect: selectDate };
  return (
    <>
      <DateBar {...selection} />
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
  todayButton: { alignSelf: 'center', marginVertical: -spacing.sm },
});
