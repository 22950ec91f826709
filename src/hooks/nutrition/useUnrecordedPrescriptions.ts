import type { Prescription } from '../../domain/entities/prescription';
import type { LocalDate } from '../../domain/time/localDate';
import { useServiceQuery } from '../useServiceQuery';

/** Covers every nutrition type. The list is empty until it has loaded. */
export function useUnrecordedPrescriptions(date: LocalDate): Prescription[] {
  const query = useServiceQuery(
    ['unrecordedPrescriptions', date],
    async services => {
      const { nutrition } = await services.summaries.getDailySummary(date);
      return Object.values(nutrition).flatMap(
        summary => summary.unrecordedPrescriptions,
      );
    },
  );
  return query.isSuccess ? query.data : [];
}
