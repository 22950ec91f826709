import { buildBackupJson } from '../../../test/backup/backupFiles';
import {
  buildEvent,
  buildIntakeOutput,
  buildParameter,
  buildParameterValue,
  buildProfile,
  buildQolEntry,
} from '../../../test/builders';
import { BackupError } from '../../domain/backup/backupError';
import { parseBackup } from '../../domain/backup/parseBackup';
import { parseDocument } from '../../domain/backup/parseDocument';
import { createLocalization } from '../localization';
import { formatBackupAge, formatBackupError } from './backupText';

const LOCALE = { languageTags: [], countryCode: 'GB', uses24HourClock: true };
const english = createLocalization('en', LOCALE);
const french = createLocalization('fr', LOCALE);

const ENTRY = buildIntakeOutput({ id: 'drink' });
const OVERSIZED_ENTRY = { ...ENTRY, id: 'large', volumeMl: 5001 };
const OUTCOME = {
  eventId: 'lock',
  occurrenceAt: '2027-02-10T20:00',
  status: 'done',
};

async function describeRefusal(overrides, localization = english) {
  try {
    await parseBackup(parseDocument(buildBackupJson(overrides)), () => {});
  } catch (error) {
    return formatBackupError(error, localization);
  }
}

it.each([
  [
    'Drinks and output, record 2: “Volume” is missing or not valid.',
    { intakeOutputs: [ENTRY, OVERSIZED_ENTRY] },
  ],
  [
    'Profile: “Name or alias” is missing or not valid.',
    { profile: { ...buildProfile(), alias: undefined } },
  ],
  ['Photos, record 1: it cannot be read.', { photos: [null] }],
  [
    'The list “Nutrition” is missing or damaged.',
    { nutritionEntries: undefined },
  ],
  [
    'Drinks and output, record 2: “Identifier” is the same as in an earlier record.',
    { intakeOutputs: [ENTRY, ENTRY] },
  ],
  [
    'Quality of life, record 2: “Date” is the same as in an earlier record.',
    { qolEntries: [buildQolEntry(), buildQolEntry()] },
  ],
  [
    'Parameters, record 2: “Built-in parameter” is the same as in an earlier record.',
    { parameters: [buildParameter(), buildParameter({ id: 'second' })] },
  ],
  [
    'Agenda history, record 2: “Date and time” is the same as in an earlier record.',
    { events: [buildEvent({ id: 'lock' })], eventOutcomes: [OUTCOME, OUTCOME] },
  ],
  [
    'Parameter values, record 1: “Parameter” refers to something that is not in the backup.',
    { parameterValues: [buildParameterValue()] },
  ],
  [
    'Agenda history, record 1: “Event” refers to something that is not in the backup.',
    { eventOutcomes: [OUTCOME] },
  ],
  [
    'Its version, 2.0.0, is unknown to this app. Update Steadyline, then try again.',
    { version: '2.0.0' },
  ],
])('explains a refusal: %s', async (expectedMessage, overrides) => {
  expect(await describeRefusal(overrides)).toBe(expectedMessage);
});

it('names the collection, record and field in French', async () => {
  const message = await describeRefusal(
    { intakeOutputs: [ENTRY, OVERSIZED_ENTRY] },
    french,
  );

  expect(message.replaceAll('\u00a0', ' ')).toBe(
    'Boissons et pertes, élément 2 : le champ « Volume » est absent ou incorrect.',
  );
});

it('states the limit that was exceeded', () => {
  const error = new BackupError({ cause: 'tooManyPhotos' });

  expect(formatBackupError(error, english)).toBe(
    'There are more than the 5,000 photos that a backup can hold.',
  );
});

it.each([
  ['2027-02-10T00:05:00+01:00', 'today'],
  ['2027-02-09T23:55:00+01:00', 'yesterday'],
  ['2027-01-29T09:00:00+01:00', '12 days ago'],
  ['2027-02-11T07:00:00+13:00', 'today'],
])('describes a backup of %s on 10 February as %s', (savedAt, expectedAge) => {
  expect(formatBackupAge(savedAt, '2027-02-10', english)).toBe(expectedAge);
});
