import { writeFileSync } from 'node:fs';
import { collectLicenses } from './licenses/collectLicenses';

writeFileSync(
  'src/screens/about/licenses.json',
  `${JSON.stringify(collectLicenses(), null, 2)}\n`,
);
