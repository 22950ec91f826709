import type { UseQueryResult } from '@tanstack/react-query';
import type { DiaryContents } from '../../domain/backup/diaryContents';
import { useServiceQuery } from '../useServiceQuery';

export function useDiaryContents(): UseQueryResult<DiaryContents> {
  return useServiceQuery(['diaryContents'], ({ backup }) =>
    backup.getDiaryContents(),
  );
}
