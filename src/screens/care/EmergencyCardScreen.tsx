import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { CallTeamButton } from '../../components/care/CallTeamButton';
import { EmergencyCardExportButton } from '../../components/care/EmergencyCardExportButton';
import { EmergencyCardView } from '../../components/care/EmergencyCardView';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { describeEmergencyCard } from '../../i18n/text/emergencyCardText';
import type { RootScreenProps } from '../../types/navigation.type';

export function EmergencyCardScreen({
  navigation,
}: RootScreenProps<'EmergencyCard'>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { emergencyCard } = useServices();
  const cardQuery = useServiceQuery(['emergencyCard'], () =>
    emergencyCard.findCard(),
  );
  const openForm = (): void => navigation.navigate('EmergencyCardForm');

  const editButton = (
    <IconButton
      icon="pencil-outline"
      accessibilityLabel={t('care.emergency.edit')}
      onPress={openForm}
    />
  );

  return (
    <StackScreen
      title={t('settings.emergencyCard')}
      headerAction={editButton}
      footer={<CallTeamButton />}
    >
      <QueryView query={cardQuery}>
        {card =>
          card && (
            <>
              {card.profile.teamPhone === null && (
                <Banner
                  variant="info"
                  title={t('care.emergency.incompleteTitle')}
                  message={t('care.emergency.incompleteMessage')}
                  action={{
                    label: t('care.emergency.fillIn'),
                    onPress: openForm,
                  }}
                />
              )}
              <EmergencyCardView
                text={describeEmergencyCard(card, localization)}
              />
              <EmergencyCardExportButton
                loadFile={() => emergencyCard.exportPdf(card)}
              />
            </>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
