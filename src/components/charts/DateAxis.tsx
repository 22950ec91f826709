import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getWeekday, type LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { AXIS_FONT_SIZE, MAX_AXIS_FONT_SCALE } from './chartLayout';

type Props = { dates: LocalDate[] };

/** Names every day of a week, and the first, middle and last day of a longer range. */
export function DateAxis({ dates }: Props): ReactElement {
  const { format } = useLocalization();
  const isWeek = dates.length <= daysInWeek;
  const labelledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  const labels = isWeek
    ? dates.map(date => format.weekday(getWeekday(date)))
    : dates
        .filter((_, index) => labelledIndexes.includes(index))
        .map(format.shortDate);

  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(label => (
        <AppText
          key={label}
          variant="caption"
          tone="muted"
          align="center"
          numberOfLines={1}
          // Seven labels already fill a narrow phone.
          maxFontSizeMultiplier={isWeek ? 1 : MAX_AXIS_FONT_SCALE}
          style={[styles.label, isWeek && styles.weekday]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { fontSize: AXIS_FONT_SIZE },
  weekday: { flex: 1 },
});
