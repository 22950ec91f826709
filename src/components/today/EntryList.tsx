import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { type DayEntry, getDayEntryKey } from '../../domain/today/dayEntries';
import type { OpenEntryForm } from '../../hooks/today/useOpenEntryForm';
import { useLocalization } from '../../hooks/useLocalization';
import { describeDayEntry } from '../../i18n/text/dayEntryText';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

type Props = { entries: DayEntry[]; onOpenForm: OpenEntryForm };

type RowProps = { entry: DayEntry; onOpenForm: OpenEntryForm };

/** Memoized, so that a quick add renders only the new row. */
const EntryRow = memo(function EntryRow({
  entry,
  onOpenForm,
}: RowProps): ReactElement {
  const { category, ...texts } = describeDayEntry(entry, useLocalization());
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[category]}
      {...texts}
      maxSubtitleLines={2}
      hasChevron={false}
      onPress={() => onOpenForm(category, entry.id)}
    />
  );
});

export function EntryList({ entries, onOpenForm }: Props): ReactElement | null {
  const { t } = useLocalization();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('today.entries.title')} />
      <View role="group" aria-label={t('today.entries.title')}>
        <ListCard>
          {entries.map(entry => (
            <EntryRow
              key={getDayEntryKey(entry)}
              entry={entry}
              onOpenForm={onOpenForm}
            />
          ))}
        </ListCard>
      </View>
    </>
  );
}
