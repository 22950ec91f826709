import { useState } from 'react';
import type { Control } from 'react-hook-form';
import {
  createIntakeOutputFormSchema,
  type IntakeOutputFormValues,
} from '../../domain/diary/intakeOutputForm';
import {
  getEntryFormValues,
  getNewEntryFormValues,
} from '../../domain/diary/intakeOutputFormValues';
import type { IntakeOutputKind } from '../../domain/entities/category';
import type { IntakeOutput } from '../../domain/entities/intakeOutput';
import type { LocalDate } from '../../domain/time/localDate';
import { toTimestamp } from '../../domain/time/timestamp';
import { getDatePart, toClockTime } from '../../domain/time/wallClock';
import { joinDetails } from '../../helpers/text.helper';
import { formatAddedMessage } from '../../i18n/text/intakeOutputText';
import { type AppForm, useAppForm } from '../useAppForm';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useProfile } from '../useProfile';
import { useServices } from '../useServices';

export type IntakeOutputControl = Control<
  IntakeOutputFormValues,
  unknown,
  IntakeOutput
>;

export type IntakeOutputFormOptions = {
  kind: IntakeOutputKind;
  date: LocalDate;
  /** Null for a new entry. */
  storedEntry: IntakeOutput | null;
};

export function useIntakeOutputForm({
  kind,
  date,
  storedEntry,
}: IntakeOutputFormOptions): AppForm<IntakeOutputFormValues, IntakeOutput> {
  const localization = useLocalization();
  const { diary } = useServices();
  const { generateId, getCurrentTime } = useDependencies();
  const { nappyDryWeightG } = useProfile();
  const [id] = useState(() => storedEntry?.id ?? generateId());
  const [openedAt] = useState(getCurrentTime);
  const defaultValues = storedEntry
    ? getEntryFormValues(storedEntry, nappyDryWeightG)
    : getNewEntryFormValues(
        { kind, date, time: toClockTime(openedAt) },
        nappyDryWeightG,
      );

  /** Names the entry's day when it is not the one that Today shows. */
  function formatSavedMessage(entry: IntakeOutput): string {
    const { t, format } = localization;
    const entryDate = getDatePart(entry.at);
    const message = storedEntry
      ? t('common.saved')
      : formatAddedMessage(entry, localization);
    return joinDetails([
      message,
      entryDate !== date && format.longDate(entryDate),
    ]);
  }

  return useAppForm({
    schema: createIntakeOutputFormSchema({
      id,
      initialAt: storedEntry?.at ?? toTimestamp(openedAt),
      getCurrentTime,
    }),
    defaultValues,
    async onSave(entry) {
      // Editing an old nappy must not bring back the dry weight of a smaller size.
      const hasNewDryWeight =
        String(entry.nappyDryWeightG) !== defaultValues.nappyDryWeightG;
      await diary.saveIntakeOutput(
        entry,
        hasNewDryWeight ? entry.nappyDryWeightG : null,
      );
      return {
        message: formatSavedMessage(entry),
        undo: () =>
          storedEntry
            ? diary.saveIntakeOutput(storedEntry, nappyDryWeightG)
            : diary.deleteIntakeOutput(id),
      };
    },
  });
}
