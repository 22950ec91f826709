import type { Prescription } from '../../domain/entities/prescription';
import { useAction } from '../useAction';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

export function useStartInfusion(
  onStarted?: () => void,
): (prescription: Prescription) => void {
  const { t } = useLocalization();
  const { infusions, reminders } = useServices();

  return useAction(async (prescription: Prescription) => {
    const { id, product, expectedDurationMin } =
      await infusions.startInfusion(prescription);
    onStarted?.();
    const needsReminder = expectedDurationMin !== null;
    if (needsReminder) {
      await reminders.requestPermissionIfUndetermined();
    }
    const isDenied =
      reminders.getStatus().permissions?.notifications === 'denied';
    return {
      message: t(
        needsReminder && isDenied
          ? 'nutrition.timer.startedWithoutReminder'
          : 'nutrition.timer.started',
        { product },
      ),
      undo: () => infusions.discardInfusion(id),
    };
  }).run;
}
