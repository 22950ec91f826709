import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { isBackupPromptDue } from '../../domain/backup/backupAge';
import { toTimestamp } from '../../domain/time/timestamp';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { formatBackupAge } from '../../i18n/text/backupText';

export function BackupPromptSection(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const { getCurrentTime } = useDependencies();
  const { preferences } = useServices();
  const { createdAt: profileCreatedAt } = useProfile();
  const { lastBackupAt, backupPromptDismissedAt } = usePreferences();
  const today = useToday();

  const isDue = isBackupPromptDue(
    { profileCreatedAt, lastBackupAt, backupPromptDismissedAt },
    today,
  );
  const { data: hasData } = useServiceQuery(
    ['hasRecordedData'],
    ({ backup }) => backup.hasRecordedData(),
    { isEnabled: isDue },
  );
  const dismissAction = useAction(() =>
    preferences.updatePreferences({
      backupPromptDismissedAt: toTimestamp(getCurrentTime()),
    }),
  );

  if (!isDue || !hasData) {
    return null;
  }
  const age =
    lastBackupAt && formatBackupAge(lastBackupAt, today, localization);
  return (
    <Banner
      variant="info"
      icon="archive-arrow-down-outline"
      title={t('backup.prompt.title')}
      message={
        age
          ? t('backup.prompt.outdated', { age })
          : t('backup.prompt.neverSaved')
      }
      action={{
        label: t('backup.save'),
        onPress: () => navigation.navigate('Backup'),
      }}
      onDismiss={dismissAction.run}
    />
  );
}
