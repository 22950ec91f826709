import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { listPrescriptionsInPhase } from '../../domain/prescriptions/prescriptionOverview';
import { usePrescriptions } from '../../hooks/prescriptions/usePrescriptions';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';

export function PrescriptionsSettingsRow(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const prescriptions = usePrescriptions().data ?? [];
  const count = listPrescriptionsInPhase(prescriptions, 'active', today).length;

  return (
    <ListRow
      icon="clipboard-text-outline"
      title={t('prescriptions.title')}
      subtitle={count > 0 ? t('prescriptions.activeCount', { count }) : null}
      onPress={() => navigation.navigate('Prescriptions')}
    />
  );
}
