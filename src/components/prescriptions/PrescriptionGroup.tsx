import { useState, type ReactElement } from 'react';
import type { NutritionType } from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import { listPrescriptionsInPhase } from '../../domain/prescriptions/prescriptionOverview';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { Button } from '../Button';
import { SectionTitle } from '../SectionTitle';
import { PrescriptionCard } from './PrescriptionCard';

/** Every change ends a prescription, so years of them would bury the next type's. */
const INITIAL_ENDED_COUNT = 2;

type Props = {
  type: NutritionType;
  /** Newest first. */
  prescriptions: Prescription[];
  onPrescriptionPress(prescription: Prescription): void;
};

export function PrescriptionGroup({
  type,
  prescriptions,
  onPrescriptionPress,
}: Props): ReactElement | null {
  const { t } = useLocalization();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  if (prescriptions.length === 0) {
    return null;
  }
  const ended = listPrescriptionsInPhase(prescriptions, 'ended', today);
  const visiblePrescriptions = [
    ...listPrescriptionsInPhase(prescriptions, 'active', today),
    ...listPrescriptionsInPhase(prescriptions, 'upcoming', today),
    ...(isExpanded ? ended : ended.slice(0, INITIAL_ENDED_COUNT)),
  ];
  const hiddenCount = prescriptions.length - visiblePrescriptions.length;

  return (
    <>
      <SectionTitle title={t(`common.categoriesShort.${type}`)} />
      {visiblePrescriptions.map(prescription => (
        <PrescriptionCard
          key={prescription.id}
          prescription={prescription}
          onPress={() => onPrescriptionPress(prescription)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('prescriptions.showOlder', { number: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
