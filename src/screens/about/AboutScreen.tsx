import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { SummaryCard } from '../../components/SummaryCard';
import { CARD_PADDING } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import type { RootScreenProps } from '../../types/navigation.type';
import licenses from './licenses.json';

const PRIVACY_TOPICS = [
  { topic: 'diary', icon: 'cellphone-lock', tone: 'primary' },
  { topic: 'photos', icon: 'image-lock-outline', tone: 'blue' },
  { topic: 'exports', icon: 'export-variant', tone: 'violet' },
] as const;

export function AboutScreen({
  navigation,
}: RootScreenProps<'About'>): ReactElement {
  const { t } = useLocalization();

  function formatComponentSummary(components: { name: string }[]): string {
    return components.length > 1
      ? t('about.componentCount', { componentCount: components.length })
      : (components[0]?.name ?? '');
  }

  return (
    <StackScreen title={t('settings.about')}>
      <SummaryCard style={styles.appCard}>
        <Logo size={52} />
        <View style={styles.appName}>
          <AppText variant="heading">{t('common.appName')}</AppText>
          <AppText variant="caption" tone="muted">
            {t('about.version', { version })}
          </AppText>
        </View>
      </SummaryCard>
      <Banner
        variant="info"
        icon="stethoscope"
        title={t('about.disclaimerTitle')}
        message={t('about.disclaimerMessage')}
      />

      <SectionTitle title={t('about.privacyTitle')} />
      <ListCard>
        {PRIVACY_TOPICS.map(({ topic, ...appearance }) => (
          <ListRow
            key={topic}
            {...appearance}
            title={t(`about.privacy.${topic}.title`)}
            subtitle={t(`about.privacy.${topic}.message`)}
          />
        ))}
      </ListCard>

      <SectionTitle title={t('about.licensesTitle')} />
      <ListCard>
        {licenses.map(({ id, name, components }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatComponentSummary(components)}
            onPress={() => navigation.navigate('License', { licenseId: id })}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  appCard: { flexDirection: 'row', alignItems: 'center', gap: CARD_PADDING },
  appName: { flex: 1 },
});
