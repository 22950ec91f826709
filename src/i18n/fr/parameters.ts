import type { parameters as english } from '../en/parameters';
import type { Translation } from '../translation.type';

export const parameters: Translation<typeof english> = {
  presets: {
    weight: 'Poids',
    temperature: 'Température',
    bloodGlucose: 'Glycémie',
    heartRate: 'Fréquence cardiaque',
  },
  bounds: {
    range: '{{low}}–{{high}}',
    signedRange: '{{low}} à {{high}}',
    atLeast: 'au moins {{low}}',
    upTo: 'jusqu’à {{high}}',
  },
};
