import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { COLLECTION_APPEARANCE } from '../../components/care/collectionAppearance';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { useLatestWeight } from '../../hooks/useLatestWeight';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../types/navigation.type';
import { RemindersSettingsRow } from '../agenda/RemindersSettingsRow';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { AppLockSettingsRow } from '../lock/AppLockSettingsRow';
import { PrescriptionsSettingsRow } from '../nutrition/PrescriptionsSettingsRow';
import { ParametersSettingsRow } from '../parameters/ParametersSettingsRow';
import { LanguageRow, ThemeRow } from './PreferenceRows';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useLocalization();
  const { alias, diagnosis } = useProfile();
  const weightQuery = useLatestWeight();

  return (
    <StackScreen title={t('common.settings')}>
      <ProfileCard
        alias={alias}
        diagnosis={diagnosis}
        weightKg={weightQuery.isSuccess ? weightQuery.data : null}
        onEditPress={() => navigation.navigate('ProfileForm')}
      />

      <SectionTitle title={t('settings.sections.care')} />
      <ListCard>
        <PrescriptionsSettingsRow />
        <ParametersSettingsRow />
        <ListRow
          icon="view-dashboard-outline"
          tone="violet"
          title={t('settings.tracking.title')}
          onPress={() => navigation.navigate('TrackedCategories')}
        />
        <ListRow
          icon="bullseye-arrow"
          tone="blue"
          title={t('settings.targets')}
          subtitle={t('settings.targetsHint')}
          onPress={() => navigation.navigate('Targets')}
        />
        <ListRow
          {...COLLECTION_APPEARANCE}
          title={t('settings.collection')}
          subtitle={t('settings.collectionHint')}
          onPress={() => navigation.navigate('Collections')}
        />
        <ListRow
          icon="card-account-phone-outline"
          tone="danger"
          title={t('settings.emergencyCard')}
          onPress={() => navigation.navigate('EmergencyCard')}
        />
      </ListCard>

      <SectionTitle title={t('settings.sections.phone')} />
      <ListCard>
        <RemindersSettingsRow />
        <AppLockSettingsRow />
        <LanguageRow />
        <ThemeRow />
        <BackupSettingsRow />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.eraseData')}
          titleTone="danger"
          hasChevron={false}
          onPress={() => navigation.navigate('EraseData')}
        />
      </ListCard>
      <AppText variant="caption" tone="muted">
        {t('settings.storageNotice')}
      </AppText>

      <SectionTitle title={t('settings.sections.help')} />
      <ListCard>
        <ListRow
          icon="book-open-page-variant-outline"
          title={t('settings.guide')}
          onPress={() => navigation.navigate('Guide', {})}
        />
        <ListRow
          icon="information-outline"
          tone="neutral"
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </StackScreen>
  );
}
