import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocalization } from '../../hooks/useLocalization';

export function EmergencyCardButton(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="card-account-phone-outline"
      label={t('parameters.fever.emergencyCard')}
      onPress={() => navigation.navigate('EmergencyCard')}
    />
  );
}
