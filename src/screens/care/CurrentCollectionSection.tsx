import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { COLLECTION_APPEARANCE } from '../../components/care/collectionAppearance';
import { CategoryCard } from '../../components/today/CategoryCard';
import {
  isCollectionCurrent,
  isCollectionRunning,
} from '../../domain/care/collection';
import { toLocalDate } from '../../domain/time/localDate';
import { useCollectionPeriods } from '../../hooks/care/useCollectionPeriods';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { formatCollectionEnd } from '../../i18n/text/collectionText';

export function CurrentCollectionSection(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const now = useNow();
  const [period] = useCollectionPeriods().data ?? [];
  if (!period || !isCollectionCurrent(period, now)) {
    return null;
  }
  const status = isCollectionRunning(period, now)
    ? formatCollectionEnd(period, toLocalDate(now), localization)
    : t('care.collection.resultsReady');

  return (
    <CategoryCard
      {...COLLECTION_APPEARANCE}
      caption={t('care.collection.name', { hours: period.durationHours })}
      value={status}
      isHighlighted
      onPress={() => navigation.navigate('Collections')}
    />
  );
}
