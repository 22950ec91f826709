import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BalanceCard } from '../../components/today/BalanceCard';
import { NoBalanceCard } from '../../components/today/NoBalanceCard';
import { getPerKgWeight } from '../../domain/diary/bodySize';
import type { DailySummary } from '../../domain/summary/dailySummary';
import { useParameterOverviews } from '../../hooks/parameters/useParameterQueries';
import { useProfile } from '../../hooks/useProfile';
import type { TabScreenProps } from '../../types/navigation.type';

type Props = { summary: DailySummary };

function NoBalanceSection({ summary }: Props): ReactElement {
  const overviews = useParameterOverviews(summary.date).data ?? [];
  const hasEntries =
    summary.subtotals.length > 0 ||
    summary.qolEntry !== null ||
    overviews.some(({ dayValues }) => dayValues.length > 0);
  return (
    <NoBalanceCard hasEntries={hasEntries} isPastDay={summary.isPastDay} />
  );
}

export function BalanceSection({ summary }: Props): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const profile = useProfile();
  if (summary.balance === null) {
    return <NoBalanceSection summary={summary} />;
  }
  return (
    <BalanceCard
      summary={summary}
      balance={summary.balance}
      perKgWeight={getPerKgWeight(profile, summary)}
      usesNappies={profile.enabledCategories.includes('nappy')}
      onFigurePress={() => navigation.navigate('Guide', { topic: 'balance' })}
      onTrendPress={() => navigation.navigate('Charts', { metric: 'balance' })}
    />
  );
}
