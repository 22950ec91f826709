import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { formatBackupAge } from '../../i18n/text/backupText';

export function BackupSettingsRow(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const { lastBackupAt } = usePreferences();
  const today = useToday();
  const age =
    lastBackupAt && formatBackupAge(lastBackupAt, today, localization);

  return (
    <ListRow
      icon="archive-arrow-down-outline"
      tone="blue"
      title={t('backup.title')}
      subtitle={age ? t('backup.lastSaved', { age }) : t('backup.neverSaved')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
