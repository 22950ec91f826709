import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CallTeamButton } from '../../components/care/CallTeamButton';
import { FieldCard } from '../../components/FieldCard';
import { Icon } from '../../components/Icon';
import { StackScreen } from '../../components/StackScreen';
import { spacing } from '../../constants/layout';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { createThemedStyles } from '../../hooks/useTheme';
import type { RootScreenProps } from '../../types/navigation.type';
import { EmergencyCardButton } from './EmergencyCardButton';

/** A screen and not a sheet, so that a stray tap cannot dismiss it. */
export function FeverAlertScreen({
  route,
}: RootScreenProps<'FeverAlert'>): ReactElement {
  const { t, format } = useLocalization();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { teamInstructions } = useProfile();
  const temperature = format.quantity(route.params.value, route.params.unit);

  return (
    <StackScreen
      title={t('parameters.fever.title', { temperature })}
      footer={<CallTeamButton />}
    >
      <Card accessible role="alert" style={styles.alert}>
        {!isCompact && (
          <Icon name="thermometer-alert" tone="danger" size={52} />
        )}
        <AppText variant="title" align="center">
          {t('parameters.fever.heading')}
        </AppText>
        <AppText variant="lead" align="center">
          {t('parameters.fever.message')}
        </AppText>
        <AppText align="center">{t('parameters.fever.unreachable')}</AppText>
      </Card>
      {!!teamInstructions && (
        <FieldCard
          icon="clipboard-text-outline"
          title={t('parameters.fever.instructions')}
        >
          <AppText variant="lead">{teamInstructions}</AppText>
        </FieldCard>
      )}
      <EmergencyCardButton />
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  alert: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderColor: tones.danger.accent,
    backgroundColor: tones.danger.surface,
  },
}));
