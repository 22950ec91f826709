import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Category } from '../../domain/entities/category';
import type { LocalDate } from '../../domain/time/localDate';

/** Opens the form of `category`, for a new entry unless `entryId` is given. */
export type OpenEntryForm = (category: Category, entryId?: string) => void;

export function useOpenEntryForm(date: LocalDate): OpenEntryForm {
  const navigation = useNavigation();
  return useCallback(
    (category, entryId) => {
      switch (category) {
        case 'PN':
        case 'EN':
        case 'IV':
          return navigation.navigate('NutritionForm', {
            type: category,
            date,
            entryId,
          });
        case 'qol':
          return navigation.navigate('QolForm', { date });
        default:
          return navigation.navigate('IntakeOutputForm', {
            kind: category,
            date,
            entryId,
          });
      }
    },
    [navigation, date],
  );
}
