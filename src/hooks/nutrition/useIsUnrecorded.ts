import type { NutritionType } from '../../domain/entities/category';
import type { LocalDate } from '../../domain/time/localDate';
import { useServiceQuery } from '../useServiceQuery';

/** True when a prescription of `type` is scheduled on `date` and not recorded. False while loading. */
export function useIsUnrecorded(type: NutritionType, date: LocalDate): boolean {
  const query = useServiceQuery(
    ['isUnrecorded', type, date],
    async services => {
      const { nutrition } = await services.summaries.getDailySummary(date);
      return nutrition[type].unrecordedPrescriptions.length > 0;
    },
  );
  return query.data ?? false;
}
