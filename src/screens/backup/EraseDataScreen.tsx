import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DiaryContentsCard } from '../../components/backup/DiaryContentsCard';
import { LastBackupCard } from '../../components/backup/LastBackupCard';
import { ProgressScreen } from '../../components/backup/ProgressScreen';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { useEraseData } from '../../hooks/backup/useEraseData';
import { useSaveBackup } from '../../hooks/backup/useSaveBackup';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { QuarantineSection } from './QuarantineSection';

export function EraseDataScreen(): ReactElement {
  const { t } = useLocalization();
  const { lastBackupAt } = usePreferences();
  const today = useToday();
  const contentsQuery = useServiceQuery(['diaryContents'], ({ backup }) =>
    backup.getDiaryContents(),
  );
  const { saveBackup, isSaving, percentage, notice } = useSaveBackup();
  const { confirmAndErase, isErasing } = useEraseData();
  const title = t('settings.eraseData');

  if (isSaving) {
    return (
      <ProgressScreen title={title} task="saving" percentage={percentage} />
    );
  }

  // Erase is not the bottom button, so that a double tap cannot land on the sheet's confirm button.
  const footer = (
    <>
      <Button
        variant="danger"
        label={title}
        isBusy={isErasing}
        onPress={confirmAndErase}
      />
      <Button
        label={t('backup.erase.saveFirst')}
        isDisabled={isErasing}
        onPress={saveBackup}
      />
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      {notice && <Banner {...notice} />}
      <Banner
        title={t('backup.erase.warning')}
        message={t('backup.erase.warningDetail')}
      />
      <LastBackupCard
        lastBackupAt={lastBackupAt}
        today={today}
        warningAgeDays={1}
      />
      <SectionTitle title={t('backup.erase.contents')} />
      <QueryView query={contentsQuery}>
        {contents => (
          <DiaryContentsCard contents={contents}>
            <ListRow
              icon="account-cog-outline"
              tone="neutral"
              title={t('backup.erase.others')}
              subtitle={t('backup.erase.othersDetail')}
            />
          </DiaryContentsCard>
        )}
      </QueryView>
      <QuarantineSection />
      <AppText variant="caption" tone="muted">
        {t('backup.erase.keptFiles')}
      </AppText>
    </StackScreen>
  );
}
