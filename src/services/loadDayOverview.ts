import type { EntryTemplate } from '../domain/diary/quickAdd';
import type { IntakeOutput } from '../domain/entities/intakeOutput';
import type { QolEntry } from '../domain/entities/qolEntry';
import type { DailySummary } from '../domain/summary/dailySummary';
import { createRangeEndingOn, type LocalDate } from '../domain/time/localDate';
import type { Services } from './createServices';

/** The data of Today's balance, cards and entries. It loads as one value, so they always agree. */
export type DayOverview = {
  summary: DailySummary;
  previousSummary: DailySummary;
  intakeOutputs: IntakeOutput[];
  latestQolEntry: QolEntry | null;
  usedTemplates: EntryTemplate[];
};

export async function loadDayOverview(
  { summaries, diary }: Services,
  date: LocalDate,
): Promise<DayOverview> {
  const [{ days }, intakeOutputs, latestQolEntry, usedTemplates] =
    await Promise.all([
      summaries.getPeriodSummary(createRangeEndingOn(date, 2)),
      diary.listIntakeOutputs({ from: date, to: date }),
      diary.findLatestQolEntry(date),
      diary.listUsedTemplates(),
    ]);
  return {
    previousSummary: days[0]!,
    summary: days[1]!,
    intakeOutputs,
    latestQolEntry,
    usedTemplates,
  };
}
