import type { ServiceContext } from './serviceContext';

export type AppLockService = Record<never, never>;

export function createAppLockService(_context: ServiceContext): AppLockService {
  return {};
}
