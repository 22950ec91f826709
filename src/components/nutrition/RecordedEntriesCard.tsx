import type { ReactElement } from 'react';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import { sumGivenMl } from '../../domain/nutrition/doses';
import { getTimePart } from '../../domain/time/wallClock';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { CollapsibleRow } from '../CollapsibleRow';
import { DividedList } from '../DividedList';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

type Props = {
  entries: NutritionEntry[];
  onEntryPress(entry: NutritionEntry): void;
};

/** Tells the user, before a new entry is saved, what the day already holds. */
export function RecordedEntriesCard({
  entries,
  onEntryPress,
}: Props): ReactElement | null {
  const { t, format } = useLocalization();
  const [firstEntry] = entries;
  if (!firstEntry) {
    return null;
  }
  const totalVolume = format.volume(sumGivenMl(entries));
  const labelProps = {
    icon: 'check',
    tone: 'blue',
    title: t('nutrition.form.alreadyRecorded'),
  } as const;

  if (entries.length === 1) {
    return (
      <ListCard>
        <ListRow
          {...labelProps}
          subtitle={joinDetails([firstEntry.product, totalVolume])}
          value={t('common.edit')}
          valueTone="primary"
          onPress={() => onEntryPress(firstEntry)}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <CollapsibleRow
        {...labelProps}
        subtitle={joinDetails([
          t('nutrition.form.entryCount', { count: entries.length }),
          totalVolume,
        ])}
      >
        <DividedList>
          {entries.map(entry => (
            <ListRow
              key={entry.id}
              title={entry.product}
              subtitle={
                entry.startAt && format.time(getTimePart(entry.startAt))
              }
              value={format.volume(entry.givenMl)}
              hasChevron
              onPress={() => onEntryPress(entry)}
            />
          ))}
        </DividedList>
      </CollapsibleRow>
    </ListCard>
  );
}
