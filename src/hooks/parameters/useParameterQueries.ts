import type { UseQueryResult } from '@tanstack/react-query';
import type { Parameter } from '../../domain/entities/parameter';
import type { ParameterOverview } from '../../domain/parameters/parameterOverview';
import type { LocalDate } from '../../domain/time/localDate';
import { useServiceQuery } from '../useServiceQuery';

export function useParameters(): UseQueryResult<Parameter[]> {
  return useServiceQuery(['parameters'], services =>
    services.parameters.listParameters(),
  );
}

export function useParameterOverviews(
  date: LocalDate,
): UseQueryResult<ParameterOverview[]> {
  return useServiceQuery(
    ['parameterOverviews', date],
    services => services.parameters.listOverviews(date),
    { keepsPreviousData: true },
  );
}
