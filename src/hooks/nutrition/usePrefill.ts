import { useLayoutEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { NutritionFormInput } from '../../domain/nutrition/nutritionForm';

const PREFILLED_FIELDS = [
  'product',
  'prescribedMl',
  'givenMl',
  'startTime',
  'endTime',
  'kcal',
] as const;

/** Keeps each field equal to `prefill` for as long as the user has not entered another value. */
export function usePrefill(
  {
    getValues,
    setValue,
  }: Pick<UseFormReturn<NutritionFormInput>, 'getValues' | 'setValue'>,
  prefill: NutritionFormInput,
): void {
  const previousPrefillRef = useRef(prefill);

  useLayoutEffect(() => {
    const previousPrefill = previousPrefillRef.current;
    previousPrefillRef.current = prefill;
    for (const name of PREFILLED_FIELDS) {
      const value = getValues(name);
      if (value === previousPrefill[name] && value !== prefill[name]) {
        setValue(name, prefill[name]);
      }
    }
  });
}
