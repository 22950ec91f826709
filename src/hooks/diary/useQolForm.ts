import { useState } from 'react';
import type { Control } from 'react-hook-form';
import {
  createQolFormSchema,
  type QolFormOutput,
  type QolFormValues,
} from '../../domain/diary/qolForm';
import { computeQolScore, type QolEntry } from '../../domain/entities/qolEntry';
import type { LocalDate } from '../../domain/time/localDate';
import { type AppForm, useAppForm } from '../useAppForm';
import { useConfirmation } from '../useConfirmation';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useToday } from '../useNow';
import { useServices } from '../useServices';

export type QolControl = Control<QolFormValues, unknown, QolFormOutput>;

export type QolFormOptions = {
  date: LocalDate;
  /** Null when `date` has no entry. */
  storedEntry: QolEntry | null;
};

export function useQolForm({
  date,
  storedEntry,
}: QolFormOptions): AppForm<QolFormValues, QolFormOutput> {
  const { t, format } = useLocalization();
  const { diary } = useServices();
  const { generateId } = useDependencies();
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const [id] = useState(() => storedEntry?.id ?? generateId());

  function confirmReplacement(entry: QolEntry): Promise<boolean> {
    return requestConfirmation({
      title: t('diary.qol.replaceTitle'),
      message: t('diary.qol.replaceMessage', {
        date: format.longDate(entry.date),
        score: entry.score,
      }),
      confirmLabel: t('diary.qol.replace'),
      isDestructive: true,
    });
  }

  async function undoSave(replacedEntry: QolEntry | null): Promise<void> {
    if (replacedEntry) {
      await diary.saveQolEntry(replacedEntry, id);
    }
    await (storedEntry
      ? diary.saveQolEntry(storedEntry)
      : diary.deleteQolEntry(id));
  }

  return useAppForm({
    schema: createQolFormSchema(today, storedEntry?.date ?? null),
    defaultValues: {
      fatigue: storedEntry?.fatigue,
      pain: storedEntry?.pain,
      sleep: storedEntry?.sleep,
      mood: storedEntry?.mood,
      social: storedEntry?.social,
      date,
      notes: storedEntry?.notes ?? '',
    },
    async onSave(values) {
      const entryOnDate = await diary.findQolEntry(values.date);
      const replacedEntry = entryOnDate?.id === id ? null : entryOnDate;
      if (replacedEntry && !(await confirmReplacement(replacedEntry))) {
        return false;
      }
      const score = computeQolScore(values);
      await diary.saveQolEntry({ ...values, id, score }, replacedEntry?.id);
      return {
        message: t('diary.qol.saved', {
          score,
          date: format.dayAndMonth(values.date),
        }),
        undo: () => undoSave(replacedEntry),
      };
    },
  });
}
