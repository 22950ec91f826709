import { z } from 'zod';
import { CATEGORIES, type Category } from '../entities/category';
import { profileSchema, type Profile } from '../entities/profile';
import { createDecimalField, createTextField } from '../form/formFields';

export const HOME_NUTRITION_TYPES = ['PN', 'EN'] as const;

const { shape } = profileSchema;

export const profileFormSchema = z
  .object({
    alias: createTextField(shape.alias),
    nutritionTypes: z
      .array(z.enum(HOME_NUTRITION_TYPES))
      .min(1, 'validation.nutritionType'),
    birthDate: createTextField(shape.birthDate),
    weightKg: createDecimalField(shape.weightKg),
    heightCm: createDecimalField(shape.heightCm),
    diagnosis: createTextField(shape.diagnosis),
    doctorName: createTextField(shape.doctorName),
    doctorNotes: createTextField(shape.doctorNotes),
  })
  .transform(({ nutritionTypes, ...fields }) => ({
    ...fields,
    usesPN: nutritionTypes.includes('PN'),
    usesEN: nutritionTypes.includes('EN'),
  }));

export type ProfileFormInput = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

type NutritionUse = Pick<Profile, 'usesPN' | 'usesEN'>;
type Tracking = NutritionUse & Pick<Profile, 'enabledCategories'>;

export function listNutritionTypesInUse(
  use: NutritionUse,
): ProfileFormInput['nutritionTypes'] {
  return HOME_NUTRITION_TYPES.filter(type => use[`uses${type}`]);
}

/** Starting a type of nutrition enables its category and stopping it disables it. Other categories keep their state. */
export function applyNutritionUse(
  tracking: Tracking,
  use: NutritionUse,
): Category[] {
  const previousTypes: Category[] = listNutritionTypesInUse(tracking);
  const nextTypes: Category[] = listNutritionTypesInUse(use);
  return CATEGORIES.filter(category =>
    previousTypes.includes(category) === nextTypes.includes(category)
      ? tracking.enabledCategories.includes(category)
      : nextTypes.includes(category),
  );
}

/** Enabling a nutrition category marks that type as in use. Disabling it only hides it. */
export function applyEnabledCategories(
  use: NutritionUse,
  enabledCategories: Category[],
): Tracking {
  return {
    enabledCategories,
    usesPN: use.usesPN || enabledCategories.includes('PN'),
    usesEN: use.usesEN || enabledCategories.includes('EN'),
  };
}
