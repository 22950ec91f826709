import type { validation as english } from '../en/validation';
import type { Translation } from '../translation.type';

export const validation: Translation<typeof english> = {
  required: 'Veuillez remplir ce champ',
  wholeNumber: 'Saisissez un nombre entier, par exemple 250',
  decimalNumber: 'Saisissez un nombre, par exemple 52,4',
  shortTextLength: '200 caractères au maximum',
  longTextLength: '5\u00a0000 caractères au maximum',
  futureTime: 'Cette heure est dans le futur',
  futureDate: 'Cette date est dans le futur',
  endBeforeStart: 'La fin ne peut pas précéder le début',
  volumeRange: 'Saisissez un volume de 0 à 5\u00a0000\u00a0mL',
  kcalRange: 'Saisissez une énergie de 0 à 10\u00a0000\u00a0kcal',
  rateRange: 'Saisissez un débit de 0 à 5\u00a0000\u00a0mL/h',
  weightRange: 'Saisissez un poids de 0,2 à 400\u00a0kg',
  heightRange: 'Saisissez une taille de 20 à 260\u00a0cm',
  nappyWeightRange: 'Saisissez un poids de 0 à 5\u00a0000\u00a0g',
  targetRange: 'Saisissez un volume de 0 à 20\u00a0000\u00a0mL',
  measurementRange: 'Ce nombre est trop grand',
  nutritionType: 'Choisissez au moins un type de nutrition',
  rating: 'Choisissez une réponse',
  weekdays: 'Choisissez au moins un jour',
  doseCountRange: 'Saisissez un nombre de 1 à 24',
  repeatIntervalRange: 'Saisissez un nombre de 1 à 366',
  reminderOffsetRange: 'Saisissez au plus 43\u00a0200 minutes (30 jours)',
};
