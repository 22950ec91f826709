import type { ServiceContext } from './serviceContext';

export type DiaryService = Record<never, never>;

export function createDiaryService(_context: ServiceContext): DiaryService {
  return {};
}
