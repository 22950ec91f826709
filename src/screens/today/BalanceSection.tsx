import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BalanceCard } from '../../components/today/BalanceCard';
import { NoBalanceCard } from '../../components/today/NoBalanceCard';
import { getPerKgWeight } from '../../domain/diary/bodySize';
import type { DailySummary } from '../../domain/summary/dailySummary';
import { useProfile } from '../../hooks/useProfile';
import type { TabScreenProps } from '../../types/navigation.type';

type Props = { summary: DailySummary };

export function BalanceSection({ summary }: Props): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const profile = useProfile();
  if (summary.balance === null) {
    return <NoBalanceCard summary={summary} />;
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
