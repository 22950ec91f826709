import type { IntakeOutputKind } from '../../domain/entities/category';
import type { LocalDate } from '../../domain/time/localDate';

export type DiaryParamList = {
  IntakeOutputForm: {
    kind: IntakeOutputKind;
    date: LocalDate;
    entryId?: string;
  };
  QolForm: { date: LocalDate };
};
