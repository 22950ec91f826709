import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { LocalDate } from '../../domain/time/localDate';
import { useParameterOverviews } from '../../hooks/parameters/useParameterQueries';
import { useLocalization } from '../../hooks/useLocalization';
import { ParameterCardList } from './ParameterCardList';

type Props = { date: LocalDate };

export function ParametersSection({ date }: Props): ReactNode {
  const { t } = useLocalization();
  const {
    data: overviews = [],
    isError,
    refetch,
  } = useParameterOverviews(date);

  if (isError) {
    return (
      <Banner
        title={t('parameters.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  const visibleOverviews = overviews.filter(
    ({ parameter, dayValues }) => !parameter.archived || dayValues.length > 0,
  );
  return <ParameterCardList overviews={visibleOverviews} date={date} />;
}
