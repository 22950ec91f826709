import { z } from 'zod';
import { profileSchema } from '../entities/profile';
import { createWholeNumberField } from '../form/formFields';

const { minUrineMl, maxStoolMl, maxOtherDrinksMl } = profileSchema.shape;

export const targetsFormSchema = z.object({
  minUrineMl: createWholeNumberField(minUrineMl),
  maxStoolMl: createWholeNumberField(maxStoolMl),
  maxOtherDrinksMl: createWholeNumberField(maxOtherDrinksMl),
});
