import type { UseQueryResult } from '@tanstack/react-query';
import type { Prescription } from '../../domain/entities/prescription';
import { useServiceQuery } from '../useServiceQuery';

export function usePrescriptions(): UseQueryResult<Prescription[]> {
  return useServiceQuery(['prescriptions'], services =>
    services.prescriptions.listPrescriptions(),
  );
}
