import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { countDaysSince } from '../../domain/backup/backupAge';
import type { LocalDate } from '../../domain/time/localDate';
import type { Timestamp } from '../../domain/time/timestamp';
import { capitalizeText } from '../../helpers/text.helper';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { formatBackupAge, formatBackupTime } from '../../i18n/text/backupText';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { SummaryCard } from '../SummaryCard';

type Props = {
  lastBackupAt: Timestamp | null;
  today: LocalDate;
  /** The age from which the icon is a warning. */
  warningAgeDays: number;
};

export function LastBackupCard({
  lastBackupAt,
  today,
  warningAgeDays,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const isCompact = useIsCompactLayout();
  const isRecent =
    lastBackupAt !== null &&
    countDaysSince(lastBackupAt, today) < warningAgeDays;
  return (
    <SummaryCard accessible style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="caption" tone="muted">
          {t('backup.lastBackup')}
        </AppText>
        <AppText variant="title">
          {lastBackupAt
            ? capitalizeText(formatBackupAge(lastBackupAt, today, localization))
            : t('backup.noneYet')}
        </AppText>
        {lastBackupAt !== null && (
          <AppText variant="caption" tone="muted">
            {formatBackupTime(lastBackupAt, localization)}
          </AppText>
        )}
      </View>
      {!isCompact && (
        <IconBadge
          icon={isRecent ? 'shield-check-outline' : 'shield-alert-outline'}
          tone={isRecent ? 'primary' : 'amber'}
          size={48}
        />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
