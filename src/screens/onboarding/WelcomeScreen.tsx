import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { WelcomeArtwork } from '../../components/onboarding/WelcomeArtwork';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import type { RootScreenProps } from '../../types/navigation.type';

export function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useLocalization();
  const isCompact = useIsCompactLayout();
  const footer = (
    <>
      <Button
        label={t('onboarding.getStarted')}
        onPress={() => navigation.navigate('Setup')}
      />
      <Button
        variant="secondary"
        label={t('onboarding.restoreBackup')}
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </>
  );

  return (
    <Screen
      footer={footer}
      isScrollable={false}
      extendsUnderStatusBar={!isCompact}
    >
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        {!isCompact && <WelcomeArtwork />}
        <View style={styles.introduction}>
          <View style={[styles.row, styles.brand]}>
            <Logo />
            <AppText role="heading" variant="display">
              {t('common.appName')}
            </AppText>
          </View>
          <AppText variant="lead">{t('onboarding.tagline')}</AppText>
          <View style={styles.row}>
            <Icon name="shield-lock-outline" />
            <AppText variant="bodyStrong" tone="primary">
              {t('onboarding.privacy')}
            </AppText>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: 30,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  brand: { flexWrap: 'wrap', gap: spacing.sm },
});
