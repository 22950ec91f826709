import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { spacing } from '../../constants/layout';
import type { Occurrence } from '../../domain/agenda/occurrences';
import { EVENT_KINDS } from '../../domain/entities/event';
import {
  addDaysToDate,
  listDates,
  type LocalDate,
} from '../../domain/time/localDate';
import { getMonthRange } from '../../domain/time/monthRange';
import { getDatePart } from '../../domain/time/wallClock';
import { groupByKey } from '../../helpers/array.helper';
import { capitalizeText } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import {
  CALENDAR_MAX_FONT_SCALE,
  CalendarDay,
  type DayMarking,
} from './CalendarDay';
import { KindMarker } from './KindMarker';
import { WeekdayHeader } from './WeekdayHeader';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

type Props = {
  occurrences: Occurrence[];
  selectedDate: LocalDate;
  today: LocalDate;
  onSelectDate(date: LocalDate): void;
};

/** Shows the month of `selectedDate`. */
export function MonthCalendar({
  occurrences,
  selectedDate,
  today,
  onSelectDate,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const month = getMonthRange(selectedDate);
  const title = capitalizeText(format.month(month.from));
  const occurrencesByDate = groupByKey(
    occurrences.filter(({ status }) => status !== 'skipped'),
    ({ at }) => getDatePart(at),
  );

  function buildMarking(date: LocalDate): DayMarking {
    const kindGroups = [
      ...groupByKey(
        occurrencesByDate.get(date) ?? [],
        ({ event }) => event.kind,
      ),
    ];
    const countLabels = kindGroups.map(([kind, group]) =>
      t(`agenda.counts.${kind}`, { count: group.length }),
    );
    return {
      selected: date === selectedDate,
      today: date === today,
      // `CalendarDay` draws the markers in the theme's colours.
      dots: kindGroups.map(([kind]) => ({ key: kind, color: '' })),
      accessibilityLabel: [
        format.relativeDay(date, today),
        ...countLabels,
      ].join(', '),
    };
  }

  function selectMonthOf(date: LocalDate): void {
    const { from, to } = getMonthRange(date);
    onSelectDate(from <= today && today <= to ? today : from);
    AccessibilityInfo.announceForAccessibility(format.month(from));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          accessibilityLabel={t('agenda.previousMonth')}
          onPress={() => selectMonthOf(addDaysToDate(month.from, -1))}
        />
        <AppText
          role="heading"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="plain"
          accessibilityLabel={t('agenda.nextMonth')}
          onPress={() => selectMonthOf(addDaysToDate(month.to, 1))}
        />
      </View>
      <View role="radiogroup" aria-label={title}>
        {/* The library announces a change of month in English, so each month is a new instance. */}
        <Calendar
          key={month.from}
          current={month.from}
          firstDay={format.firstWeekday}
          hideExtraDays
          markedDates={Object.fromEntries(
            listDates(month).map(date => [date, buildMarking(date)]),
          )}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          onDayPress={({ dateString }) => onSelectDate(dateString)}
        />
      </View>
      <View aria-hidden style={styles.legend}>
        {EVENT_KINDS.map(kind => (
          <View key={kind} style={styles.legendItem}>
            <KindMarker kind={kind} />
            <AppText variant="small" tone="muted">
              {t(`agenda.kinds.${kind}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
