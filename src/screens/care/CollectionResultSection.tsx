import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { COLLECTION_APPEARANCE } from '../../components/care/collectionAppearance';
import { CollectionMeasureRow } from '../../components/care/CollectionMeasureRow';
import { CollectionWindowCard } from '../../components/care/CollectionWindowCard';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { ReminderBanner } from '../../components/reminders/ReminderBanner';
import { SectionTitle } from '../../components/SectionTitle';
import {
  type CollectionResult,
  isCollectionRunning,
} from '../../domain/care/collection';
import { getDatePart } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { useServiceQuery } from '../../hooks/useServiceQuery';

type Props = { collectionId: string };

function CollectionResultView({
  period,
  previousPeriod,
  measures,
}: CollectionResult): ReactElement {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const isRunning = isCollectionRunning(period, useNow());

  return (
    <>
      {isRunning && <ReminderBanner />}
      <CollectionWindowCard
        period={period}
        onEditPress={() =>
          navigation.navigate('CollectionForm', { collectionId: period.id })
        }
      />
      <SectionTitle
        title={t(
          isRunning ? 'care.collection.soFar' : 'care.collection.perDay',
        )}
      />
      <ListCard>
        {measures.map(measure => (
          <CollectionMeasureRow
            key={`${measure.kind} ${measure.nappyContent}`}
            measure={measure}
            durationHours={period.durationHours}
            isRunning={isRunning}
          />
        ))}
      </ListCard>
      {isRunning && (
        <AppText variant="caption" tone="muted">
          {t('care.collection.instructions')}
        </AppText>
      )}
      {!isRunning && previousPeriod && (
        <AppText variant="caption" tone="muted">
          {t('care.collection.comparedWith', {
            date: format.dateWithYear(getDatePart(previousPeriod.startAt)),
          })}
        </AppText>
      )}
    </>
  );
}

export function CollectionResultSection({ collectionId }: Props): ReactElement {
  const { t } = useLocalization();
  const resultQuery = useServiceQuery(
    ['collectionResult', collectionId],
    services => services.collections.findResult(collectionId),
  );
  return (
    <QueryView query={resultQuery}>
      {result =>
        result ? (
          <CollectionResultView {...result} />
        ) : (
          <EmptyState
            {...COLLECTION_APPEARANCE}
            title={t('care.collection.missing')}
          />
        )
      }
    </QueryView>
  );
}
