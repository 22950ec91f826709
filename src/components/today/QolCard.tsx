import { memo, type ReactElement } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { QolEntry } from '../../domain/entities/qolEntry';
import { countDaysBetween, type LocalDate } from '../../domain/time/localDate';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { CardButton } from './CardButton';
import { CategoryCard } from './CategoryCard';

/** An older date could be mistaken for a recent one without its year. */
const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

type Props = {
  date: LocalDate;
  /** The latest entry on or before `date`. */
  latestEntry: QolEntry | null;
  onOpenForm(category: 'qol'): void;
};

export const QolCard = memo(function QolCard({
  date,
  latestEntry,
  onOpenForm,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const name = t('common.categories.qol');

  function formatEntryDate(entryDate: LocalDate): string {
    if (entryDate === today) {
      return t('today.qolToday');
    }
    return countDaysBetween(entryDate, today) > MAX_AGE_WITHOUT_YEAR_DAYS
      ? format.shortDateWithYear(entryDate)
      : format.shortDate(entryDate);
  }

  const addButton = latestEntry?.date !== date && (
    <CardButton
      tone={CATEGORY_APPEARANCE.qol.tone}
      icon="plus"
      accessibilityLabel={t('today.newEntry', { category: name })}
      onPress={() => onOpenForm('qol')}
    />
  );

  return (
    <CategoryCard
      {...CATEGORY_APPEARANCE.qol}
      caption={
        latestEntry
          ? joinDetails([name, formatEntryDate(latestEntry.date)])
          : name
      }
      value={
        latestEntry
          ? t('diary.qol.score', { score: latestEntry.score })
          : t('today.add.qol')
      }
      buttons={addButton}
      onPress={() => onOpenForm('qol')}
    />
  );
});
