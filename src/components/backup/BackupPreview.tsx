import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { DiaryContents } from '../../domain/backup/diaryContents';
import type { LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { formatBackupTime } from '../../i18n/text/backupText';
import type { BackupSummary } from '../../services/restore.service';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { SummaryCard } from '../SummaryCard';
import { DiaryContentsCard } from './DiaryContentsCard';

type Props = {
  summary: BackupSummary;
  /** Null before setup, when there is nothing to replace. */
  currentDiary: { alias: string; contents: DiaryContents } | null;
};

export function BackupPreview({ summary, currentDiary }: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const { alias, exportedAt, contents, missingPhotoCount } = summary;

  function formatReplacementWarning(lastEntryDate: LocalDate | null): string {
    return lastEntryDate && lastEntryDate > (contents.lastEntryDate ?? '')
      ? t('backup.restore.losesEntries', {
          date: format.dateWithYear(lastEntryDate),
        })
      : t('backup.restore.replacesDetail');
  }

  return (
    <>
      {currentDiary && (
        <Banner
          variant="danger"
          title={t('backup.restore.replaces', { alias: currentDiary.alias })}
          message={formatReplacementWarning(
            currentDiary.contents.lastEntryDate,
          )}
        />
      )}
      <SummaryCard accessible style={styles.card}>
        <Avatar name={alias} />
        <View style={styles.labels}>
          <AppText variant="heading">{alias}</AppText>
          {exportedAt !== null && (
            <AppText variant="caption" tone="muted">
              {formatBackupTime(exportedAt, localization)}
            </AppText>
          )}
        </View>
      </SummaryCard>
      {missingPhotoCount > 0 && (
        <Banner
          icon="image-off-outline"
          title={t('backup.restore.missingPhotos', {
            count: missingPhotoCount,
          })}
          message={t('backup.restore.missingPhotosDetail')}
        />
      )}
      <SectionTitle title={t('backup.restore.holds')} />
      <DiaryContentsCard
        contents={contents}
        replacedContents={currentDiary?.contents}
      >
        {contents.lastEntryDate !== null && (
          <ListRow
            icon="history"
            tone="neutral"
            title={t('backup.contents.lastEntryDate')}
            value={format.shortDateWithYear(contents.lastEntryDate)}
          />
        )}
      </DiaryContentsCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
