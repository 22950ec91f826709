import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { StackScreen } from '../../components/StackScreen';
import { spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { createThemedStyles } from '../../hooks/useTheme';
import { FieldCard } from '../../components/FieldCard';
import type { RootScreenProps } from '../../types/navigation.type';
import { FeverActions } from './FeverActions';

/** A screen and not a sheet, so that a stray tap cannot dismiss it. */
export function FeverAlertScreen({
  route,
}: RootScreenProps<'FeverAlert'>): ReactElement {
  const { t, format } = useLocalization();
  const styles = useStyles();
  const { teamInstructions } = useProfile();
  const { value, unit } = route.params;

  return (
    <StackScreen title={t('parameters.fever.title')} footer={<FeverActions />}>
      <Card accessible role="alert" style={styles.alert}>
        <View style={styles.temperature}>
          <Icon name="thermometer-alert" tone="danger" size={56} />
          <Figure value={format.number(value)} unit={unit} tone="danger" />
        </View>
        <AppText variant="title" align="center">
          {t('parameters.fever.heading')}
        </AppText>
        <AppText variant="lead" align="center">
          {t('parameters.fever.message')}
        </AppText>
      </Card>
      {!!teamInstructions && (
        <FieldCard
          icon="clipboard-text-outline"
          title={t('parameters.fever.instructions')}
        >
          <AppText variant="lead">{teamInstructions}</AppText>
        </FieldCard>
      )}
      <AppText tone="muted" align="center">
        {t('parameters.fever.unreachable')}
      </AppText>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  alert: {
    paddingVertical: spacing.lg,
    borderColor: tones.danger.accent,
    backgroundColor: tones.danger.surface,
  },
  temperature: { alignItems: 'center', gap: spacing.xs },
}));
