import { buildIntakeOutput } from '../../../test/builders';
import { createLocalization } from '../localization';
import { formatIntakeOutputName } from './intakeOutputText';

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
  expect(formatIntakeOutputName(buildIntakeOutput(fields), t)).toBe(
    expectedName,
  );
});
