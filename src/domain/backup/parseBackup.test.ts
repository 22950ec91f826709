import { buildBackupJson } from '../../../test/backup/backupFiles';
import { buildProfile } from '../../../test/builders';
import { parseBackup } from './parseBackup';
import { parseDocument } from './parseDocument';

const EVENT = {
  id: 'clinic',
  kind: 'appointment',
  title: 'Clinic',
  at: '2027-02-01T20:00',
  repeat: 'none',
  notificationIds: ['from-another-phone'],
  status: 'planned',
};
const PHOTO = {
  id: 'stoma',
  takenAt: '2027-02-01T09:00:00+01:00',
  width: 800,
  height: 600,
};

async function parseOverrides(overrides) {
  return parseBackup(parseDocument(buildBackupJson(overrides)), () => {});
}

async function parseRecords(overrides) {
  return (await parseOverrides(overrides)).records;
}

it.each([undefined, null])(
  'reads an optional field that is %s as null',
  async notes => {
    const { intakeOutputs } = await parseRecords({
      intakeOutputs: [
        { id: 'stool', kind: 'stool', at: '2027-02-01T09:00:00+01:00', notes },
      ],
    });

    expect(intakeOutputs[0].notes).toBeNull();
  },
);

it.each([undefined, null])(
  'reads an optional collection that is %s as empty',
  async collectionPeriods => {
    const records = await parseRecords({ collectionPeriods });

    expect(records.collectionPeriods).toEqual([]);
  },
);

it('recomputes a quality-of-life score', async () => {
  const { qolEntries } = await parseRecords({
    qolEntries: [
      {
        id: 'rating',
        date: '2027-02-01',
        fatigue: 2,
        pain: 1,
        sleep: 4,
        mood: 4,
        social: 3,
        score: 12,
      },
    ],
  });

  expect(qolEntries[0].score).toBe(75);
});

it('keeps the id of a deleted prescription', async () => {
  const { nutritionEntries } = await parseRecords({
    nutritionEntries: [
      {
        id: 'bag',
        type: 'PN',
        date: '2027-02-01',
        prescriptionId: 'deleted',
        product: 'Lipid bag',
        prescribedMl: 2000,
        givenMl: 1800,
      },
    ],
  });

  expect(nutritionEntries[0].prescriptionId).toBe('deleted');
});

it('ignores an unknown category', async () => {
  const { profile } = await parseRecords({
    profile: { ...buildProfile(), enabledCategories: ['drink', 'parameters'] },
  });

  expect(profile.enabledCategories).toEqual(['drink']);
});

it('reads a category in any case and in the plural', async () => {
  const enabledCategories = ['pn', 'Drinks', 'stools', 'QoL'];

  const { profile } = await parseRecords({
    profile: { ...buildProfile(), enabledCategories },
  });

  expect(profile.enabledCategories).toEqual(['PN', 'drink', 'stool', 'qol']);
});

it.each([
  'file:///var/mobile/Containers/Data/photos/IMG_1.jpg',
  'photos/IMG_1.jpg',
  '',
  undefined,
])('locates a photo by its id when its fileUri is "%s"', async fileUri => {
  const { photos } = await parseRecords({ photos: [{ ...PHOTO, fileUri }] });

  expect(photos[0].fileUri).toBe('photos/stoma.jpg');
});

it.each([
  '../steadyline.sqlite',
  '../photos/stoma.jpg',
  'photos/../../stoma.jpg',
  'reports/report.pdf',
  'file:///sdcard/DCIM/stoma.jpg',
])('refuses the photo path %s', async fileUri => {
  await expect(
    parseRecords({ photos: [{ ...PHOTO, fileUri }] }),
  ).rejects.toMatchObject({ problem: { cause: 'unsafePath' } });
});

it.each(['../stoma', 'a/b', '..\\stoma', 'stoma\0'])(
  'refuses the photo id %j',
  async id => {
    await expect(
      parseRecords({ photos: [{ ...PHOTO, id }] }),
    ).rejects.toMatchObject({ problem: { cause: 'unsafePath' } });
  },
);

describe('an event', () => {
  it('loses the notification ids of the other phone', async () => {
    const { events } = await parseRecords({ events: [EVENT] });

    expect(events[0].notificationIds).toEqual([]);
  });

  it('that is done gets an outcome', async () => {
    const { eventOutcomes } = await parseRecords({
      events: [{ ...EVENT, status: 'done' }],
    });

    expect(eventOutcomes).toEqual([
      { eventId: 'clinic', occurrenceAt: '2027-02-01T20:00', status: 'done' },
    ]);
  });

  it('that is done and has that outcome keeps only one', async () => {
    const { eventOutcomes } = await parseRecords({
      events: [{ ...EVENT, status: 'done' }],
      eventOutcomes: [
        { eventId: 'clinic', occurrenceAt: '2027-02-01T20:00', status: 'done' },
      ],
    });

    expect(eventOutcomes).toHaveLength(1);
  });

  it.each(['planned', 'missed'])('that is %s gets no outcome', async status => {
    const { eventOutcomes } = await parseRecords({
      events: [{ ...EVENT, status }],
    });

    expect(eventOutcomes).toEqual([]);
  });

  it.each([
    '2027-02-01T20:00',
    '2027-02-01T20:00:30',
    '2027-02-01T20:00+01:00',
    '2027-02-01T20:00:00+01:00',
    '2027-02-01T20:00:00-05:00',
    '2027-02-01T19:00:00.000Z',
  ])('at %s is at 20:00 in Paris', async at => {
    const { events } = await parseRecords({ events: [{ ...EVENT, at }] });

    expect(events[0].at).toBe('2027-02-01T20:00');
  });
});

describe('the version', () => {
  it('may have a later patch number', async () => {
    const { profile } = await parseRecords({ version: '1.0.3' });

    expect(profile.alias).toBe('Sam');
  });

  it.each(['0.9.0', '1.1.0', '2.0.0'])('%s is unknown', async version => {
    await expect(parseOverrides({ version })).rejects.toMatchObject({
      problem: { cause: 'unknownVersion', version },
    });
  });

  it.each([undefined, 1, 'latest'])('%s is invalid', async version => {
    await expect(parseOverrides({ version })).rejects.toMatchObject({
      problem: { cause: 'invalidVersion' },
    });
  });
});
