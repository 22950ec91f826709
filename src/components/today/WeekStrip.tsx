import { startOfWeek } from 'date-fns/startOfWeek';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import {
  addDaysToDate,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const DAY_MARGIN = 2;
/** With larger text, only a weekday's initial fits. */
const MAX_SHORT_NAME_FONT_SCALE = 1.15;

type Props = {
  selectedDate: LocalDate;
  maximumDate: LocalDate;
  onSelect(date: LocalDate): void;
};

export function WeekStrip({
  selectedDate,
  maximumDate,
  onSelect,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const nameWidth = fontScale > MAX_SHORT_NAME_FONT_SCALE ? 'narrow' : 'short';
  const firstDate = toLocalDate(
    startOfWeek(parseLocalDate(selectedDate), {
      weekStartsOn: format.firstWeekday,
    }),
  );

  function renderDay(weekday: number, index: number): ReactElement {
    const date = addDaysToDate(firstDate, index);
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={weekday}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={format.longDate(date)}
        isDisabled={date > maximumDate}
        onPress={() => onSelect(date)}
        style={styles.target}
      >
        <View style={[styles.day, isSelected && styles.selectedDay]}>
          <AppText
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {format.weekday(weekday, nameWidth)}
          </AppText>
          <AppText
            variant="value"
            tone={isSelected ? 'primary' : 'default'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {parseLocalDate(date).getDate()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('today.chooseDay')}
      style={styles.strip}
    >
      {format.orderedWeekdays.map(renderDay)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', marginHorizontal: -DAY_MARGIN },
  // Seven 48 dp targets do not fit in 320 dp, so they share the width without gaps.
  target: { flex: 1, minWidth: 0, paddingHorizontal: DAY_MARGIN },
  day: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedDay: {
    borderColor: colors.brand,
    backgroundColor: colors.primarySurface,
  },
}));
