import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { UnrecordedYesterdayCard } from '../../components/nutrition/UnrecordedYesterdayCard';
import { NUTRITION_TYPES } from '../../domain/entities/category';
import { listPrescriptionsToRecord } from '../../domain/nutrition/dayPlan';
import type { DailySummary } from '../../domain/summary/dailySummary';
import { useRecordAsPrescribed } from '../../hooks/nutrition/useRecordAsPrescribed';
import { useProfile } from '../../hooks/useProfile';

type Props = { yesterday: DailySummary; today: DailySummary };

export function UnrecordedYesterdaySection({
  yesterday,
  today,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { enabledCategories } = useProfile();
  const recordAsPrescribed = useRecordAsPrescribed(yesterday.date);

  return NUTRITION_TYPES.filter(type => enabledCategories.includes(type))
    .flatMap(type => listPrescriptionsToRecord(yesterday, today, type))
    .map(prescription => (
      <UnrecordedYesterdayCard
        key={prescription.id}
        prescription={prescription}
        onRecord={() => recordAsPrescribed(prescription)}
        onEdit={() =>
          navigation.navigate('NutritionForm', {
            type: prescription.type,
            date: yesterday.date,
            prescriptionId: prescription.id,
          })
        }
      />
    ));
}
