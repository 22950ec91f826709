import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { hoursToMinutes } from 'date-fns/hoursToMinutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import {
  getCollectionEnd,
  isCollectionRunning,
} from '../../domain/care/collection';
import type { CollectionPeriod } from '../../domain/entities/collectionPeriod';
import { toLocalDate } from '../../domain/time/localDate';
import { toWallClockTime } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/text/agendaText';
import { formatCollectionEnd } from '../../i18n/text/collectionText';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { SummaryCard } from '../SummaryCard';

type Props = { period: CollectionPeriod; onEditPress(): void };

export function CollectionWindowCard({
  period,
  onEditPress,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const now = useNow();
  const today = toLocalDate(now);
  const localStart = toWallClockTime(new Date(period.startAt));
  const isRunning = isCollectionRunning(period, now);
  const remainingMin = differenceInMinutes(getCollectionEnd(period), now, {
    roundingMethod: 'ceil',
  });
  const status = isRunning
    ? t('care.collection.remaining', {
        duration: format.duration(remainingMin),
      })
    : t('care.collection.finished');

  return (
    <SummaryCard style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.title}>
          <AppText variant="caption" tone="muted">
            {t('care.collection.name', { hours: period.durationHours })}
          </AppText>
          <AppText variant="title">{status}</AppText>
        </View>
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={t('care.collection.edit')}
          onPress={onEditPress}
        />
      </View>
      {isRunning && (
        <ProgressBar
          fraction={1 - remainingMin / hoursToMinutes(period.durationHours)}
          accessibilityLabel={status}
        />
      )}
      <View accessible>
        <AppText variant="caption">
          {t('care.collection.starts', {
            time: formatDayAndTime(localStart, today, localization),
          })}
        </AppText>
        <AppText variant="caption">
          {formatCollectionEnd(period, today, localization)}
        </AppText>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
