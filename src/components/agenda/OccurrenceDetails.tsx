import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Occurrence } from '../../domain/agenda/occurrences';
import { capitalizeText } from '../../helpers/text.helper';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import {
  formatDayAndTime,
  formatReminderOffset,
  formatRepeatRule,
} from '../../i18n/text/agendaText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { FieldCard } from '../FieldCard';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { getEventAppearance, STATUS_TONES } from './eventAppearance';

type Props = { occurrence: Occurrence };

export function OccurrenceDetails({
  occurrence: { event, at, status },
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const { title, place, endDate, reminderMin, notes } = event;
  const repeatRule = formatRepeatRule(event, localization);

  return (
    <>
      <Card style={styles.summary}>
        {!isCompact && <IconBadge {...getEventAppearance(event)} size={64} />}
        <View style={styles.titles}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText tone="muted" align="center">
            {formatDayAndTime(at, today, localization)}
          </AppText>
        </View>
        <Badge
          label={t(`agenda.statuses.${status}`)}
          tone={STATUS_TONES[status]}
          icon={status === 'done' ? 'check' : undefined}
        />
      </Card>
      <ListCard>
        {!!place && <ListRow icon="map-marker-outline" title={place} />}
        {!!repeatRule && (
          <ListRow
            icon="repeat"
            title={capitalizeText(repeatRule)}
            subtitle={
              endDate &&
              t('agenda.until', { date: format.dateWithYear(endDate) })
            }
          />
        )}
        {reminderMin === null ? (
          <ListRow
            icon="bell-off-outline"
            tone="neutral"
            title={t('reminders.offset.none')}
          />
        ) : (
          <ListRow
            icon="bell-outline"
            title={t('agenda.form.reminder')}
            subtitle={formatReminderOffset(reminderMin, localization)}
          />
        )}
      </ListCard>
      {!!notes && (
        <FieldCard icon="note-text-outline" title={t('common.notes')}>
          <AppText selectable>{notes}</AppText>
        </FieldCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.md },
  titles: { alignSelf: 'stretch' },
});
