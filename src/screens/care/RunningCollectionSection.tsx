import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { COLLECTION_APPEARANCE } from '../../components/care/collectionAppearance';
import { CategoryCard } from '../../components/today/CategoryCard';
import { isCollectionRunning } from '../../domain/care/collection';
import { toLocalDate } from '../../domain/time/localDate';
import { useCollectionPeriods } from '../../hooks/care/useCollectionPeriods';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { describeCollectionEnd } from '../../i18n/collectionText';

export function RunningCollectionSection(): ReactNode {
  const localization = useLocalization();
  const navigation = useNavigation();
  const now = useNow();
  const periods = useCollectionPeriods().data ?? [];

  return periods
    .filter(period => isCollectionRunning(period, now))
    .map(period => (
      <CategoryCard
        key={period.id}
        {...COLLECTION_APPEARANCE}
        caption={localization.t('care.collection.name', {
          hours: period.durationHours,
        })}
        value={describeCollectionEnd(period, toLocalDate(now), localization)}
        isHighlighted
        onPress={() => navigation.navigate('Collections')}
      />
    ));
}
