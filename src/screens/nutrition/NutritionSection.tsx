import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { NutritionCard } from '../../components/nutrition/NutritionCard';
import { NUTRITION_TYPES } from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import { isCoveredByTimers } from '../../domain/nutrition/dayPlan';
import { computeDoseProgress } from '../../domain/nutrition/doses';
import { createPrescribedEntry } from '../../domain/nutrition/entryFactories';
import type { DailyNutrition } from '../../domain/summary/dailySummary';
import { toLocalDate } from '../../domain/time/localDate';
import { useRunningInfusions } from '../../hooks/nutrition/useRunningInfusions';
import { useSaveEntry } from '../../hooks/nutrition/useSaveEntry';
import { useStartInfusion } from '../../hooks/nutrition/useStartInfusion';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

/** Memoized, so that a quick add skips it. */
export const NutritionSection = memo(function NutritionSection(
  summary: DailyNutrition,
): ReactNode {
  const navigation = useNavigation();
  const { nutrition } = useServices();
  const { generateId, getCurrentTime } = useDependencies();
  const { enabledCategories } = useProfile();
  const isToday = useToday() === summary.date;
  const runningInfusions = useRunningInfusions().data ?? [];
  const saveEntry = useSaveEntry();
  const startInfusion = useStartInfusion();

  const addDoseAction = useAction(async (prescription: Prescription) => {
    const now = getCurrentTime();
    const date = toLocalDate(now);
    // After a quick second tap, `summary` can still lack the previous dose.
    const { entries } = await nutrition.getDayRecords(prescription.type, date);
    const { nextDose } = computeDoseProgress(prescription, entries);
    if (!nextDose) {
      return false;
    }
    const id = generateId();
    return saveEntry({
      ...createPrescribedEntry(prescription, { id, date, now }),
      ...nextDose,
    });
  });

  return NUTRITION_TYPES.filter(
    type =>
      enabledCategories.includes(type) &&
      !(isToday && isCoveredByTimers(summary, type, runningInfusions)),
  ).map(type => (
    <NutritionCard
      key={type}
      day={summary}
      type={type}
      onPress={() =>
        navigation.navigate('NutritionForm', { type, date: summary.date })
      }
      onStart={startInfusion}
      onAddDose={addDoseAction.run}
    />
  ));
});
