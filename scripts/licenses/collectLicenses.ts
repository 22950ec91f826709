import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { listNativeLibraries } from './listNativeLibraries';
import {
  listShippedPackages,
  type LicensedComponent,
} from './listShippedPackages';

type License = {
  id: string;
  name: string;
  text: string;
  components: Pick<LicensedComponent, 'name' | 'copyright'>[];
};

const FONTS: LicensedComponent[] = [
  {
    name: 'Literata',
    licenseId: 'OFL-1.1',
    copyright: 'Copyright 2017 The Literata Project Authors',
  },
  {
    name: 'Material Design Icons',
    licenseId: 'Apache-2.0',
    copyright: 'Pictogrammers',
  },
];

/** Asks for neither a notice nor a copy of its text. */
const PUBLIC_DOMAIN_ID = 'CC0-1.0';

/** The app ships each text once. `textPattern` selects it in a file that holds it. */
const LICENSE_SOURCES = [
  {
    id: 'OFL-1.1',
    name: 'SIL Open Font License 1.1',
    filePath: 'assets/fonts/OFL.txt',
    textPattern: /PREAMBLE.*/s,
  },
  {
    id: 'Apache-2.0',
    name: 'Apache License 2.0',
    filePath: 'node_modules/recyclerlistview/LICENSE.md',
    textPattern: /Apache License.*END OF TERMS AND CONDITIONS/s,
  },
  {
    id: 'MIT',
    name: 'MIT License',
    filePath: 'node_modules/react/LICENSE',
    textPattern: /Permission.*/s,
  },
  {
    id: 'ISC',
    name: 'ISC License',
    filePath: 'node_modules/d3-scale/LICENSE',
    textPattern: /Permission.*/s,
  },
  {
    id: 'BSD-2-Clause',
    name: 'BSD 2-Clause License',
    filePath: 'node_modules/css-select/LICENSE',
    textPattern: /Redistribution.*/s,
  },
  {
    id: 'BSD-3-Clause',
    name: 'BSD 3-Clause License',
    filePath: 'node_modules/ieee754/LICENSE',
    textPattern: /Redistribution.*/s,
  },
];

/** Joins the lines of each paragraph, so that the screen can wrap them. */
function readLicenseText(filePath: string, textPattern: RegExp): string {
  const text = readFileSync(filePath, 'utf8').match(textPattern)?.[0];
  assert(text, `${filePath} does not match ${textPattern}.`);
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

export function collectLicenses(): License[] {
  const components = [
    ...FONTS,
    ...listNativeLibraries(),
    ...listShippedPackages(),
  ].sort((left, right) => left.name.localeCompare(right.name, 'en'));
  const knownIds = [PUBLIC_DOMAIN_ID, ...LICENSE_SOURCES.map(({ id }) => id)];
  for (const { name, licenseId } of components) {
    assert(
      knownIds.includes(licenseId),
      `${name} has license ${licenseId}, which LICENSE_SOURCES does not list.`,
    );
  }

  return LICENSE_SOURCES.map(({ filePath, textPattern, ...license }) => ({
    ...license,
    text: readLicenseText(filePath, textPattern),
    components: components
      .filter(({ licenseId }) => licenseId === license.id)
      .map(({ name, copyright }) => ({ name, copyright })),
  }));
}
