import type { Category } from '../../domain/entities/category';
import type { IntakeOutput } from '../../domain/entities/intakeOutput';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import { getTimePart } from '../../domain/time/wallClock';
import type { DayEntry } from '../../domain/today/dayEntries';
import { joinDetails } from '../../helpers/text.helper';
import type { Localization } from '../localization';
import { formatIntakeOutputName } from './intakeOutputText';

type EntryDescription = {
  category: Category;
  title: string;
  subtitle: string;
  value: string | undefined;
};

function describeIntakeOutput(
  entry: IntakeOutput,
  { t, format }: Localization,
): EntryDescription {
  return {
    category: entry.kind,
    title: formatIntakeOutputName(entry, t),
    subtitle: joinDetails([format.time(getTimePart(entry.at)), entry.notes]),
    value: entry.volumeMl === null ? undefined : format.volume(entry.volumeMl),
  };
}

function describeNutrition(
  entry: NutritionEntry,
  { t, format }: Localization,
): EntryDescription {
  const typeName = t(`common.categories.${entry.type}`);
  const [start, end] = [entry.startAt, entry.endAt].map(
    timestamp => timestamp && format.time(getTimePart(timestamp)),
  );
  const times =
    start && end ? t('today.entries.timeRange', { start, end }) : start;
  const title = entry.product || typeName;
  return {
    category: entry.type,
    title,
    subtitle: joinDetails([
      times ?? (title !== typeName && typeName),
      entry.notes,
    ]),
    value:
      entry.givenMl === 0
        ? t('today.entries.skipped')
        : format.volume(entry.givenMl),
  };
}

export function describeDayEntry(
  entry: DayEntry,
  localization: Localization,
): EntryDescription {
  if ('kind' in entry) {
    return describeIntakeOutput(entry, localization);
  }
  if ('givenMl' in entry) {
    return describeNutrition(entry, localization);
  }
  return {
    category: 'qol',
    title: localization.t('common.categories.qol'),
    subtitle: entry.notes ?? '',
    value: localization.t('diary.qol.score', { score: entry.score }),
  };
}
