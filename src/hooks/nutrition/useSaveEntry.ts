import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import { findExcessVolume } from '../../domain/nutrition/excessVolume';
import { joinDetails } from '../../helpers/text.helper';
import type { ActionResult } from '../useAction';
import { useConfirmation } from '../useConfirmation';
import { useLocalization } from '../useLocalization';
import { useSelectedDate } from '../useSelectedDate';
import { useServices } from '../useServices';

/** Returns the function that confirms an excess volume, saves the entry and offers undo. */
export function useSaveEntry(): (
  entry: NutritionEntry,
) => Promise<ActionResult> {
  const { t, format } = useLocalization();
  const { nutrition, infusions } = useServices();
  const requestConfirmation = useConfirmation();
  const { selectedDate } = useSelectedDate();

  async function confirmVolume(entry: NutritionEntry): Promise<boolean> {
    const day = await nutrition.getDayRecords(entry.type, entry.date);
    const excess = findExcessVolume(entry, day);
    if (!excess) {
      return true;
    }
    return requestConfirmation({
      title: t('nutrition.excess.title'),
      message: t(`nutrition.excess.${excess.scope}`, {
        given: format.volume(excess.givenMl),
        prescribed: format.volume(excess.prescribedMl),
        percent: format.percent((excess.givenMl * 100) / excess.prescribedMl),
      }),
      confirmLabel: t('nutrition.excess.confirm'),
      cancelLabel: t('nutrition.excess.change'),
    });
  }

  /** Names the entry's day when Today shows another one, whose totals do not change. */
  function formatSavedMessage({
    product,
    givenMl,
    date,
  }: NutritionEntry): string {
    return joinDetails([
      givenMl === 0
        ? t('nutrition.recordedAsSkipped', { product })
        : t('nutrition.recorded', { product, volume: format.volume(givenMl) }),
      date !== selectedDate && format.longDate(date),
    ]);
  }

  return async entry => {
    if (!(await confirmVolume(entry))) {
      return false;
    }
    const previousEntry = await nutrition.findEditableEntry(entry.id);
    const finishedInfusion = await nutrition.saveEntry(entry);

    async function undoSave(): Promise<void> {
      if (finishedInfusion) {
        await infusions.saveInfusion(finishedInfusion);
      } else if (previousEntry) {
        await nutrition.saveEntry(previousEntry);
      } else {
        await nutrition.deleteEntry(entry.id);
      }
    }

    return { message: formatSavedMessage(entry), undo: undoSave };
  };
}
