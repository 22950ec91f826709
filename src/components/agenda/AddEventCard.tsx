import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

type Props = { title: string; onPress(): void };

/** Replaces a list of occurrences that is empty. */
export function AddEventCard({ title, onPress }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <ListCard>
      <ListRow
        icon="calendar-plus"
        title={title}
        subtitle={t('agenda.addEventHint')}
        onPress={onPress}
      />
    </ListCard>
  );
}
