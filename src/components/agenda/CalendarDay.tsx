import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { radii } from '../../constants/layout';
import { EVENT_KINDS } from '../../domain/entities/event';
import { useIconScale } from '../../hooks/useIconScale';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { KindMarker, MARKER_SIZE } from './KindMarker';

/** The `key` of each of its `dots` is an event kind. */
export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

/** Seven columns leave no room for larger text. */
export const CALENDAR_MAX_FONT_SCALE = 1.5;

type Props = {
  date?: DateData;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
};

export function CalendarDay({
  date,
  marking = {},
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const markerRowHeight = MARKER_SIZE * useIconScale();
  const {
    selected: isSelected = false,
    today: isToday,
    dots = [],
    accessibilityLabel,
  } = marking;
  const kinds = EVENT_KINDS.filter(kind =>
    dots.some(({ key }) => key === kind),
  );
  const isEmphasized = isSelected || isToday;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        tone={isEmphasized ? 'primary' : 'default'}
        maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
      >
        {date?.day}
      </AppText>
      <View style={[styles.markers, { height: markerRowHeight }]}>
        {kinds.map(kind => (
          <KindMarker key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    minWidth: 0,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.card,
  },
  today: { borderColor: colors.brand },
  selected: { backgroundColor: colors.primarySurface },
  markers: { flexDirection: 'row', gap: 3 },
}));
