import { applyEnabledCategories, applyNutritionUse } from './profileForm';

const parenteralOnly = { usesPN: true, usesEN: false };

it('swaps the category when the nutrition type changes', () => {
  const tracking = { ...parenteralOnly, enabledCategories: ['PN', 'urine'] };

  expect(applyNutritionUse(tracking, { usesPN: false, usesEN: true })).toEqual([
    'EN',
    'urine',
  ]);
});

it('leaves a hidden category hidden when its type stays in use', () => {
  const tracking = { ...parenteralOnly, enabledCategories: ['urine'] };

  expect(applyNutritionUse(tracking, parenteralOnly)).toEqual(['urine']);
});

it('marks a type as in use when its category is enabled', () => {
  expect(applyEnabledCategories(parenteralOnly, ['PN', 'EN']).usesEN).toBe(
    true,
  );
});

it('keeps a type in use when its category is hidden', () => {
  expect(applyEnabledCategories(parenteralOnly, []).usesPN).toBe(true);
});
