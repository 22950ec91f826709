import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { CALENDAR_MAX_FONT_SCALE } from './CalendarDay';

/** Hidden from screen readers, because each day's label includes its weekday. */
export function WeekdayHeader(): ReactElement {
  const { format } = useLocalization();
  return (
    <View aria-hidden style={styles.row}>
      {format.orderedWeekdays.map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {format.weekday(weekday, 'narrow')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: 2 },
  weekday: { flex: 1 },
});
