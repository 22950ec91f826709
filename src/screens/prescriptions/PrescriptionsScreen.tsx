import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PrescriptionGroup } from '../../components/prescriptions/PrescriptionGroup';
import { WeeklyTotalsCard } from '../../components/prescriptions/WeeklyTotalsCard';
import { QueryView } from '../../components/QueryView';
import { ReminderBanner } from '../../components/reminders/ReminderBanner';
import { StackScreen } from '../../components/StackScreen';
import { NUTRITION_TYPES } from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import { isPrescriptionEnded } from '../../domain/prescriptions/prescriptionSchedule';
import { usePrescriptions } from '../../hooks/prescriptions/usePrescriptions';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import type { RootScreenProps } from '../../types/navigation.type';

export function PrescriptionsScreen({
  navigation,
}: RootScreenProps<'Prescriptions'>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const prescriptionsQuery = usePrescriptions();

  function renderPrescriptions(prescriptions: Prescription[]): ReactElement {
    if (prescriptions.length === 0) {
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('prescriptions.empty.title')}
          message={t('prescriptions.empty.message')}
        />
      );
    }
    const hasReminder = prescriptions.some(
      prescription =>
        prescription.reminderMin !== null &&
        !isPrescriptionEnded(prescription, today),
    );
    return (
      <>
        {hasReminder && <ReminderBanner />}
        <WeeklyTotalsCard prescriptions={prescriptions} />
        {NUTRITION_TYPES.map(type => (
          <PrescriptionGroup
            key={type}
            type={type}
            prescriptions={prescriptions.filter(
              prescription => prescription.type === type,
            )}
            onPrescriptionPress={({ id }) =>
              navigation.navigate('PrescriptionForm', { prescriptionId: id })
            }
          />
        ))}
      </>
    );
  }

  return (
    <StackScreen
      title={t('prescriptions.title')}
      footer={
        <Button
          label={t('prescriptions.add')}
          onPress={() => navigation.navigate('PrescriptionForm', {})}
        />
      }
    >
      <QueryView query={prescriptionsQuery}>{renderPrescriptions}</QueryView>
    </StackScreen>
  );
}
