import type { ActiveInfusion } from '../../domain/entities/activeInfusion';
import { getDatePart } from '../../domain/time/wallClock';
import type { NutritionParamList } from '../../types/routes/nutrition.type';

/** Returns the route parameters that open the nutrition form to finish `infusion`. */
export function getFinishParams(
  infusion: ActiveInfusion,
): NutritionParamList['NutritionForm'] {
  return {
    type: infusion.type,
    date: getDatePart(infusion.startAt),
    entryId: infusion.id,
  };
}
