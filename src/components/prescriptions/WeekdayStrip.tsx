import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../constants/theme';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { formatPrescriptionDays } from '../../i18n/text/prescriptionText';
import { AppText } from '../AppText';

type Props = { weekdays: number[]; tone: ToneName };

export function WeekdayStrip({ weekdays, tone }: Props): ReactElement {
  const localization = useLocalization();
  const { format } = localization;
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <View
      role="img"
      aria-label={formatPrescriptionDays({ weekdays }, localization)}
      style={styles.strip}
    >
      {format.orderedWeekdays.map(weekday => {
        const isScheduled = weekdays.includes(weekday);
        return (
          <View
            key={weekday}
            style={[styles.day, isScheduled && { backgroundColor }]}
          >
            <AppText
              variant={isScheduled ? 'captionBold' : 'caption'}
              tone={isScheduled ? tone : 'muted'}
              align="center"
            >
              {format.weekday(weekday)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: '1.4%',
    rowGap: 4,
    paddingBottom: 10,
  },
  day: {
    flexGrow: 1,
    minWidth: '12%',
    paddingHorizontal: 2,
    paddingVertical: 5,
    borderRadius: 9,
  },
});
