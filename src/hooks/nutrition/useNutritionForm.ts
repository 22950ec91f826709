import { useWatch } from 'react-hook-form';
import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import { parseWholeNumber } from '../../domain/form/numberParsing';
import type { EntryDraft } from '../../domain/nutrition/entryDrafts';
import { toEntryClockTimes } from '../../domain/nutrition/entryTimes';
import {
  computeGivenEnergy,
  createNutritionFormSchema,
  type NutritionFormInput,
} from '../../domain/nutrition/nutritionForm';
import type { LocalDate } from '../../domain/time/localDate';
import type { Formatters } from '../../i18n/formatters';
import { type AppForm, useAppForm } from '../useAppForm';
import { useConfirmation } from '../useConfirmation';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { usePrefill } from './usePrefill';
import { useSaveEntry } from './useSaveEntry';

export type NutritionAppForm = AppForm<NutritionFormInput, NutritionEntry>;

type Options = {
  draft: EntryDraft;
  /** Null for a new entry. */
  storedDate: LocalDate | null;
  /** When set, Save first asks whether the entry is for another bag. */
  possibleDuplicate: ActiveInfusion | null;
};

function toFormInput(
  draft: EntryDraft,
  format: Formatters,
): NutritionFormInput {
  return {
    ...toEntryClockTimes(draft),
    product: draft.product,
    prescribedMl: format.editableNumber(draft.prescribedMl),
    givenMl: format.editableNumber(draft.givenMl),
    kcal: format.editableNumber(draft.kcal),
    rateMlH: format.editableNumber(draft.rateMlH),
    notes: draft.notes ?? '',
  };
}

export function useNutritionForm({
  draft,
  storedDate,
  possibleDuplicate,
}: Options): NutritionAppForm {
  const { t, format } = useLocalization();
  const { getCurrentTime } = useDependencies();
  const requestConfirmation = useConfirmation();
  const saveEntry = useSaveEntry();
  const draftInput = toFormInput(draft, format);

  async function confirmSeparateBag(entry: NutritionEntry): Promise<boolean> {
    if (!possibleDuplicate || entry.givenMl === 0) {
      return true;
    }
    const { product } = possibleDuplicate;
    return requestConfirmation({
      title: t('nutrition.timer.stillRunning', { product }),
      message: t('nutrition.timer.finishInstead'),
      confirmLabel: t('nutrition.timer.saveSeparately'),
    });
  }

  const form = useAppForm({
    schema: createNutritionFormSchema({
      draft,
      storedDate,
      defaultProduct: t(`common.categories.${draft.type}`),
      getCurrentTime,
    }),
    defaultValues: draftInput,
    onSave: async entry =>
      (await confirmSeparateBag(entry)) && saveEntry(entry),
  });

  const givenText = useWatch({ control: form.control, name: 'givenMl' });
  const kcal = computeGivenEnergy(draft, parseWholeNumber(givenText));
  usePrefill(form, { ...draftInput, kcal: format.editableNumber(kcal) });
  return form;
}
