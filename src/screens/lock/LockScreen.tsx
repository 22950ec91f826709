import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useExitOnBackPress } from '../../hooks/lock/useExitOnBackPress';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';

type Props = {
  /** While false, the screen only covers the app in the background. */
  isLocked: boolean;
  onUnlock(): void;
};

export function LockScreen({ isLocked, onUnlock }: Props): ReactElement {
  const { t } = useLocalization();
  const { appLock } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useExitOnBackPress();

  const unlockAction = useAction(
    async () => {
      setHasFailed(false);
      return (await appLock.requestUnlock()) ? onUnlock() : false;
    },
    { onError: () => setHasFailed(true) },
  );

  // One prompt for each lock. Cancelling it foregrounds the app, so a prompt on foregrounding would loop.
  const showPrompt = useEffectEvent(unlockAction.run);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      showPrompt();
    }
  }, [isLocked]);

  const footer = isLocked && (
    <>
      {hasFailed && (
        <Banner variant="danger" title={t('common.errors.actionFailed')} />
      )}
      <Button
        icon="lock-open-variant-outline"
        label={t('lock.unlock')}
        onPress={unlockAction.run}
      />
    </>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('lock.title')}
      style={StyleSheet.absoluteFill}
    >
      <Screen footer={footer}>
        <View style={styles.content}>
          <Logo size={88} />
          {isLocked && (
            <View style={styles.text}>
              <AppText role="heading" variant="title" align="center">
                {t('lock.lockedTitle')}
              </AppText>
              <AppText tone="muted" align="center">
                {t('lock.lockedMessage')}
              </AppText>
            </View>
          )}
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: { maxWidth: 288, gap: spacing.sm },
});
