import type { ReactElement } from 'react';
import { LastBackupCard } from '../../components/backup/LastBackupCard';
import { ProgressScreen } from '../../components/backup/ProgressScreen';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { BACKUP_INTERVAL_DAYS } from '../../domain/backup/backupAge';
import { useSaveBackup } from '../../hooks/backup/useSaveBackup';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import type { RootScreenProps } from '../../types/navigation.type';
import { QuarantineSection } from './QuarantineSection';

const ADVICE_ROWS = [
  { key: 'contents', icon: 'folder-zip-outline', tone: 'primary' },
  { key: 'location', icon: 'laptop', tone: 'blue' },
  { key: 'privacy', icon: 'lock-open-variant-outline', tone: 'amber' },
] as const;

export function BackupScreen({
  navigation,
}: RootScreenProps<'Backup'>): ReactElement {
  const { t } = useLocalization();
  const { lastBackupAt } = usePreferences();
  const today = useToday();
  const { saveBackup, isSaving, percentage, notice } = useSaveBackup();
  const title = t('backup.title');

  if (isSaving) {
    return (
      <ProgressScreen title={title} task="saving" percentage={percentage} />
    );
  }

  const footer = (
    <>
      <Button label={t('backup.save')} onPress={saveBackup} />
      <Button
        variant="secondary"
        label={t('backup.restore.title')}
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      {notice && <Banner {...notice} />}
      <LastBackupCard
        lastBackupAt={lastBackupAt}
        today={today}
        warningAgeDays={BACKUP_INTERVAL_DAYS}
      />
      <SectionTitle title={t('backup.advice.title')} />
      <ListCard>
        {ADVICE_ROWS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`backup.advice.${key}`)}
            subtitle={t(`backup.advice.${key}Detail`)}
          />
        ))}
      </ListCard>
      <QuarantineSection />
    </StackScreen>
  );
}
