import { useRef, useState, type ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/time/localDate';
import { clampNumber } from '../../helpers/number.helper';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import type { ChartLayout } from './chartLayout';
import { DayTooltip } from './DayTooltip';

type Props = { days: ChartDayText[]; layout: ChartLayout };

/**
 * Covers the plot and selects the day under the finger. chart-kit's own selection needs a hit on
 * a bar, which is 2 dp wide at 90 days and absent from a skipped or unrecorded day.
 */
export function DaySelector({ days, layout }: Props): ReactElement {
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const plotPageXRef = useRef(0);
  const dayWidth = layout.plotWidth / days.length;
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedDay = days[selectedIndex];
  const selectedX = (selectedIndex + 0.5) * dayWidth;

  function selectDay({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(
      (nativeEvent.pageX - plotPageXRef.current) / dayWidth,
    );
    setSelectedDate(days[clampNumber(index, 0, days.length - 1)]?.date);
  }

  /** During a move, Android's `locationX` is relative to whichever view is under the finger. */
  function startSelection(event: GestureResponderEvent): void {
    const { pageX, locationX } = event.nativeEvent;
    plotPageXRef.current = pageX - locationX;
    selectDay(event);
  }

  function clearSelection(): void {
    setSelectedDate(undefined);
  }

  return (
    <>
      {selectedDay && (
        <>
          <View style={[styles.cursor, { left: selectedX - 0.5 }]} />
          <DayTooltip
            day={selectedDay}
            anchorX={selectedX}
            layout={layout}
            onPress={clearSelection}
          />
        </>
      )}
      <View
        testID="chart-plot"
        onStartShouldSetResponder={() => true}
        onResponderGrant={startSelection}
        onResponderMove={selectDay}
        // The list took over the gesture, so the touch was a scroll.
        onResponderTerminate={clearSelection}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: -6,
    bottom: 0,
    width: 1,
    backgroundColor: colors.mutedText,
  },
}));
