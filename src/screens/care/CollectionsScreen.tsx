import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { COLLECTION_APPEARANCE } from '../../components/care/collectionAppearance';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { isCollectionRunning } from '../../domain/care/collection';
import type { CollectionPeriod } from '../../domain/entities/collectionPeriod';
import { getDatePart } from '../../domain/time/wallClock';
import { useCollectionPeriods } from '../../hooks/care/useCollectionPeriods';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../types/navigation.type';
import { CollectionResultSection } from './CollectionResultSection';

type Props = { periods: CollectionPeriod[] };

function CollectionList({ periods }: Props): ReactElement {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const [latestPeriod, ...earlierPeriods] = periods;
  if (!latestPeriod) {
    return (
      <EmptyState
        {...COLLECTION_APPEARANCE}
        title={t('care.collection.emptyTitle')}
        message={t('care.collection.emptyMessage')}
      />
    );
  }

  return (
    <>
      <CollectionResultSection collectionId={latestPeriod.id} />
      {earlierPeriods.length > 0 && (
        <>
          <SectionTitle title={t('care.collection.earlier')} />
          <ListCard>
            {earlierPeriods.map(({ id, startAt, durationHours }) => (
              <ListRow
                key={id}
                {...COLLECTION_APPEARANCE}
                title={format.dateWithYear(getDatePart(startAt))}
                subtitle={t('care.collection.hours', { hours: durationHours })}
                onPress={() =>
                  navigation.navigate('Collection', { collectionId: id })
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function CollectionsScreen({
  navigation,
}: RootScreenProps<'Collections'>): ReactElement {
  const { t } = useLocalization();
  const now = useNow();
  const periodsQuery = useCollectionPeriods();
  const canStart =
    periodsQuery.isSuccess &&
    !periodsQuery.data.some(period => isCollectionRunning(period, now));

  return (
    <StackScreen
      title={t('settings.collection')}
      footer={
        canStart && (
          <Button
            label={t('care.collection.start')}
            onPress={() => navigation.navigate('CollectionForm', {})}
          />
        )
      }
    >
      <QueryView query={periodsQuery}>
        {periods => <CollectionList periods={periods} />}
      </QueryView>
    </StackScreen>
  );
}
