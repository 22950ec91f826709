import type { ServiceContext } from './serviceContext';

export type ParametersService = Record<never, never>;

export function createParametersService(
  _context: ServiceContext,
): ParametersService {
  return {};
}
