import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/layout';
import {
  capitalizeText,
  joinDetails,
  joinWithCommas,
} from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { RangeFlagBadge } from '../RangeFlagBadge';
import { Touchable } from '../Touchable';

/** Below this width for the date, the value moves to its own line. */
const MIN_DATE_WIDTH = 100;

type Props = { day: ChartDayText; onPress(): void };

function DaySummary({ day }: Pick<Props, 'day'>): ReactElement {
  const { summary, hasValue, flag, isUnrecorded } = day;
  if (isUnrecorded) {
    return <Badge label={summary} tone="amber" />;
  }
  return hasValue ? (
    <AppText variant="bodyStrong" tone={flag ? 'danger' : 'default'} isTabular>
      {summary}
    </AppText>
  ) : (
    <AppText variant="caption" tone="muted">
      {summary}
    </AppText>
  );
}

export function DayRow({ day, onPress }: Props): ReactElement {
  const { t, format } = useLocalization();
  const { summary, flag, notes } = day;
  const flexBasis = MIN_DATE_WIDTH * useWindowDimensions().fontScale;
  const dateText = capitalizeText(format.longDate(day.date));

  return (
    <Touchable
      accessibilityLabel={joinWithCommas([
        dateText,
        summary,
        flag && t(`common.${flag}`),
        ...notes,
      ])}
      accessibilityHint={t('charts.day.openHint')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText style={[styles.date, { flexBasis }]}>{dateText}</AppText>
        <View style={[styles.line, styles.value]}>
          <DaySummary day={day} />
          {flag && <RangeFlagBadge flag={flag} />}
        </View>
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" tone="muted">
          {joinDetails(notes)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: spacing.sm },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  // The flag is read after the value, and drawn before it so that the values line up.
  value: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  date: { flexGrow: 1 },
});
