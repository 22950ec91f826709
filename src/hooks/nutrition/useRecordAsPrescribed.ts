import { useRef } from 'react';
import type { Prescription } from '../../domain/entities/prescription';
import { createPrescribedEntry } from '../../domain/nutrition/entryFactories';
import type { LocalDate } from '../../domain/time/localDate';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';
import { useServices } from '../useServices';
import { useSaveEntry } from './useSaveEntry';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns the function that records a whole prescription on `date`, at most once. */
export function useRecordAsPrescribed(
  date: LocalDate,
): (prescription: Prescription) => void {
  const { generateId, getCurrentTime } = useDependencies();
  const { nutrition } = useServices();
  const saveEntry = useSaveEntry();
  const lastTapMsRef = useRef(0);

  return useAction(async (prescription: Prescription) => {
    const now = getCurrentTime();
    // A recorded card disappears, so a second tap would reach the next prescription's button.
    if (
      Math.abs(now.getTime() - lastTapMsRef.current) < DOUBLE_TAP_INTERVAL_MS
    ) {
      return false;
    }
    lastTapMsRef.current = now.getTime();

    // The card stays on screen until the day's summary reloads.
    const { entries } = await nutrition.getDayRecords(prescription.type, date);
    if (entries.some(entry => entry.prescriptionId === prescription.id)) {
      return false;
    }
    return saveEntry(
      createPrescribedEntry(prescription, { id: generateId(), date, now }),
    );
  }).run;
}
