import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { ProgressBar } from '../ProgressBar';
import { screenStyles } from '../Screen';

type Props = { stepNumber: number; stepCount: number };

export function SetupHeader({ stepNumber, stepCount }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={[screenStyles.header, styles.header]}>
      <BackButton />
      <ProgressBar
        fraction={stepNumber / stepCount}
        accessibilityLabel={t('onboarding.progress')}
        style={screenStyles.headerTitle}
      />
      <AppText variant="caption" tone="muted">
        {t('onboarding.stepPosition', { stepNumber, stepCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
});
