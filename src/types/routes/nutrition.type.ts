import type { NutritionType } from '../../domain/entities/category';
import type { LocalDate } from '../../domain/time/localDate';

export type NutritionParamList = {
  NutritionForm: {
    type: NutritionType;
    date: LocalDate;
    /** The entry to edit, or the running infusion to finish. */
    entryId?: string;
    prescriptionId?: string;
  };
  InfusionForm: { infusionId: string };
  Prescriptions: undefined;
  PrescriptionForm: { prescriptionId?: string };
};
