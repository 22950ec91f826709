import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type NutritionService = Record<never, never>;

export function createNutritionService(
  _context: ServiceContext,
  _reminders: RemindersService,
): NutritionService {
  return {};
}
