import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { DateTimePicker } from '../DateTimePicker';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

type Props = {
  selectedDate: LocalDate;
  today: LocalDate;
  maximumDate: LocalDate;
  onSelect(date: LocalDate): void;
};

/** The arrows reach yesterday on the first day of a week, when the week strip does not show it. */
export function DateBar({
  selectedDate,
  today,
  maximumDate,
  onSelect,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('today.chooseDay');
  const dateText = format.calendarDate(selectedDate, today);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        tone="muted"
        accessibilityLabel={t('today.previousDay')}
        onPress={() => onSelect(addDaysToDate(selectedDate, -1))}
      />
      <Touchable
        accessibilityLabel={`${label}, ${dateText}`}
        onPress={() => setIsPickerVisible(true)}
        style={styles.dateButton}
      >
        <Icon name="calendar-blank-outline" size={18} />
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {dateText}
        </AppText>
        <Icon name="chevron-down" size={18} tone="default" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        variant="plain"
        tone="muted"
        accessibilityLabel={t('today.nextDay')}
        isDisabled={selectedDate >= maximumDate}
        onPress={() => onSelect(addDaysToDate(selectedDate, 1))}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        label={label}
        value={selectedDate}
        maximumDate={maximumDate}
        onChange={onSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and take the place of the gaps around the bar.
  bar: { flexDirection: 'row', margin: -spacing.sm, marginTop: -14 },
  dateButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
