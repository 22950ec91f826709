import { createLocalization } from '../localization';
import { matchesGuideSearch } from './guideSearch';

const { t } = createLocalization('fr', { countryCode: 'FR' });

it.each([
  ['a word of the text', 'jéjunostomie'],
  ['capitals without accents', 'JEJUNOSTOMIE'],
  ['words in any order', ' poche  ventre '],
  ['a straight apostrophe', "l'intestin"],
])('matches %s', (_description, searchText) => {
  expect(matchesGuideSearch('stoma', searchText, t)).toBe(true);
});

it('requires every word', () => {
  expect(matchesGuideSearch('stoma', 'poche pompe', t)).toBe(false);
});
