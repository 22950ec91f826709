import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ParameterCard } from '../../components/parameters/ParameterCard';
import type { ParameterOverview } from '../../domain/parameters/parameterOverview';
import type { LocalDate } from '../../domain/time/localDate';

type Props = {
  overviews: ParameterOverview[];
  /** The initial date of a new value. */
  date: LocalDate;
};

export function ParameterCardList({ overviews, date }: Props): ReactNode {
  const navigation = useNavigation();
  return overviews.map(overview => {
    const parameterId = overview.parameter.id;
    return (
      <ParameterCard
        key={parameterId}
        overview={overview}
        onPress={() => navigation.navigate('ParameterDetail', { parameterId })}
        onAddPress={() =>
          navigation.navigate('ParameterValueForm', { parameterId, date })
        }
      />
    );
  });
}
