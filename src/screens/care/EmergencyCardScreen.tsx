import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CallTeamButton } from '../../components/care/CallTeamButton';
import { EmergencyCardExportButton } from '../../components/care/EmergencyCardExportButton';
import { EmergencyCardView } from '../../components/care/EmergencyCardView';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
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
  const hasPhone = useProfile().teamPhone !== null;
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
      footer={
        hasPhone ? (
          <CallTeamButton />
        ) : (
          <Button label={t('care.emergency.fillIn')} onPress={openForm} />
        )
      }
    >
      <QueryView query={cardQuery}>
        {card =>
          card && (
            <>
              {!hasPhone && (
                <Banner
                  variant="info"
                  title={t('care.emergency.incompleteTitle')}
                  message={t('care.emergency.incompleteMessage')}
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
