import { buildIntakeOutput } from '../../../test/builders';
import { createLocalization } from '../localization';
import { getIntakeOutputName } from './intakeOutputText';

const { t } = createLocalization('en', {
  languageTags: [],
  countryCode: 'GB',
  uses24HourClock: true,
});

it.each([
  [{ drinkType: 'rehydration' }, 'Rehydration solution'],
  [{ drinkType: 'Kefir' }, 'Kefir'],
  [{ drinkType: null }, 'Drink'],
  [{ kind: 'stool' }, 'Stool'],
  [{ kind: 'stool', bristol: 6 }, 'Stool · type 6'],
  [{ kind: 'vomit' }, 'Vomit or drain'],
  [{ kind: 'nappy', nappyContent: 'mixed' }, 'Mixed nappy'],
])('names %j "%s"', (fields, expectedName) => {
  expect(getIntakeOutputName(buildIntakeOutput(fields), t)).toBe(expectedName);
});
