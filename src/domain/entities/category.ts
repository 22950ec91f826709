export const NUTRITION_TYPES = ['PN', 'EN', 'IV'] as const;
export type NutritionType = (typeof NUTRITION_TYPES)[number];

/** `vomit` also covers drain output. */
export const INTAKE_OUTPUT_KINDS = [
  'drink',
  'urine',
  'stool',
  'vomit',
  'nappy',
] as const;
export type IntakeOutputKind = (typeof INTAKE_OUTPUT_KINDS)[number];

export const CATEGORIES = [
  ...NUTRITION_TYPES,
  ...INTAKE_OUTPUT_KINDS,
  'qol',
] as const;
export type Category = (typeof CATEGORIES)[number];
