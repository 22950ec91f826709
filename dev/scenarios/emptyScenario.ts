import type { DiaryRecords } from '../../src/domain/entities/diaryRecords';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { createEmptyDiary } from './recordFactories';

export function generateEmptyScenario(now: Date): DiaryRecords {
  return createEmptyDiary({
    alias: 'Camille',
    usesPN: true,
    usesEN: true,
    enabledCategories: ['PN', 'EN', 'drink', 'urine', 'stool', 'qol'],
    createdAt: toTimestamp(now),
  });
}
