import { useState } from 'react';
import type { NutritionType } from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import {
  hasRegimenChanged,
  type PrescriptionRevision,
} from '../../domain/prescriptions/prescriptionChange';
import {
  applyPrescriptionFields,
  type PrescriptionFormInput,
  type PrescriptionFormOutput,
  prescriptionFormSchema,
} from '../../domain/prescriptions/prescriptionForm';
import { WEEKDAYS, type LocalDate } from '../../domain/time/localDate';
import type { Formatters } from '../../i18n/formatters';
import type { ActionResult } from '../useAction';
import { type AppForm, useAppForm } from '../useAppForm';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useToday } from '../useNow';
import { useServices } from '../useServices';

export type PrescriptionAppForm = AppForm<
  PrescriptionFormInput,
  PrescriptionFormOutput
>;

type PrescriptionFormState = {
  form: PrescriptionAppForm;
  /** The change that waits for its effective date. */
  pendingRevision: PrescriptionRevision | null;
  cancelRevision(): void;
};

function toFormInput(
  stored: Prescription | null,
  defaults: Pick<Prescription, 'type' | 'startDate'>,
  format: Formatters,
): PrescriptionFormInput {
  return {
    type: stored?.type ?? defaults.type,
    product: stored?.product ?? '',
    volumeMl: format.editableNumber(stored?.volumeMl),
    kcal: format.editableNumber(stored?.kcal),
    dosesPerDay: format.editableNumber(stored?.dosesPerDay),
    isAsNeeded: stored?.weekdays.length === 0,
    weekdays: stored?.weekdays ?? WEEKDAYS,
    hoursStart: stored?.hoursStart ?? '',
    hoursEnd: stored?.hoursEnd ?? '',
    reminderMin: format.editableNumber(stored?.reminderMin),
    startDate: stored?.startDate ?? defaults.startDate,
    endDate: stored?.endDate ?? '',
    effectiveDate: '',
  };
}

/** `stored` is null for a new prescription. */
export function usePrescriptionForm(
  stored: Prescription | null,
  defaultType: NutritionType,
): PrescriptionFormState {
  const { t, format } = useLocalization();
  const { prescriptions, reminders } = useServices();
  const today = useToday();
  const [newId] = useState(useDependencies().generateId);
  const [pendingRevision, setPendingRevision] =
    useState<PrescriptionRevision | null>(null);

  async function savePrescription(
    prescription: Prescription,
  ): Promise<ActionResult> {
    await prescriptions.savePrescription(prescription);
    return { message: t('prescriptions.form.saved') };
  }

  async function saveRevision(
    revision: PrescriptionRevision,
    effectiveDate: LocalDate,
  ): Promise<ActionResult> {
    const change = await prescriptions.changePrescription(
      revision,
      effectiveDate,
    );
    const message =
      effectiveDate === revision.after.startDate
        ? t('prescriptions.change.corrected')
        : t('prescriptions.change.saved', {
            date: format.dayAndMonth(effectiveDate),
          });
    return { message, undo: () => prescriptions.revertChange(change) };
  }

  async function askEffectiveDate(
    revision: PrescriptionRevision,
  ): Promise<ActionResult> {
    const defaultDate = await prescriptions.getDefaultEffectiveDate(
      revision.after,
    );
    form.changeValue('effectiveDate', defaultDate);
    setPendingRevision(revision);
    return false;
  }

  function saveValues({
    fields,
    effectiveDate,
  }: PrescriptionFormOutput): Promise<ActionResult> {
    if (!stored) {
      return savePrescription({ id: newId, status: 'active', ...fields });
    }
    const revision = {
      before: stored,
      after: applyPrescriptionFields(stored, fields),
    };
    if (!hasRegimenChanged(revision)) {
      return savePrescription(revision.after);
    }
    return effectiveDate
      ? saveRevision(revision, effectiveDate)
      : askEffectiveDate(revision);
  }

  const form: PrescriptionAppForm = useAppForm({
    schema: prescriptionFormSchema,
    defaultValues: toFormInput(
      stored,
      { type: defaultType, startDate: today },
      format,
    ),
    async onSave(values) {
      const result = await saveValues(values);
      if (result && values.fields.reminderMin !== null) {
        await reminders.requestPermissionIfUndetermined();
      }
      return result;
    },
  });

  function cancelRevision(): void {
    form.changeValue('effectiveDate', '');
    setPendingRevision(null);
  }

  return { form, pendingRevision, cancelRevision };
}
