import type { NutritionType } from '../../domain/entities/category';
import type { LocalDate } from '../../domain/time/localDate';

export type NutritionParamList = {
  NutritionForm: {
    type: NutritionType;
    date: LocalDate;
    entryId?: string;
    prescriptionId?: string;
  };
  Prescriptions: undefined;
  PrescriptionForm: { prescriptionId?: string; type?: NutritionType };
};
