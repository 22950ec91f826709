import { dependencies } from '../../../package.json';
import { collectLicenses } from '../../../scripts/licenses/collectLicenses';
import licenses from './licenses.json';

it('matches the output of `npm run generate:licenses`', () => {
  expect(licenses).toEqual(collectLicenses());
});

it('names every direct dependency', () => {
  const names = licenses.flatMap(({ components }) =>
    components.map(({ name }) => name),
  );

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
