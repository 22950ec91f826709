import { buildBackupJson } from '../../test/backup/backupFiles';
import {
  createDiary,
  readRecords,
  restoreBackup,
} from '../../test/backup/diaryState';
import { buildPrescription } from '../../test/builders';

async function restoreRecords(overrides) {
  const app = await createDiary();
  await restoreBackup(app, buildBackupJson(overrides));
  return readRecords(app);
}

describe('a series with one record for each occurrence', () => {
  function buildOccurrence(at, status, repeat = 'daily') {
    return {
      id: at,
      kind: 'treatment',
      title: 'Line lock',
      at,
      repeat,
      status,
    };
  }

  async function restoreRepeatRules(events) {
    const records = await restoreRecords({ events });
    return records.events.map(({ repeat }) => repeat);
  }

  it('repeats only from its latest record', async () => {
    const repeatRules = await restoreRepeatRules([
      buildOccurrence('2027-02-10T20:00', 'planned'),
      buildOccurrence('2027-02-09T20:00', 'missed'),
      buildOccurrence('2027-02-08T20:00', 'done'),
    ]);

    expect(repeatRules).toEqual(['daily', 'none', 'none']);
  });

  it('continues when its latest record is done', async () => {
    const repeatRules = await restoreRepeatRules([
      buildOccurrence('2027-02-08T20:00', 'done'),
      buildOccurrence('2027-02-09T20:00', 'done'),
    ]);

    expect(repeatRules).toEqual(['none', 'daily']);
  });

  it('is distinct from the same treatment at another time', async () => {
    const repeatRules = await restoreRepeatRules([
      buildOccurrence('2027-02-10T08:00', 'done'),
      buildOccurrence('2027-02-10T20:00', 'planned'),
    ]);

    expect(repeatRules).toEqual(['daily', 'daily']);
  });

  it('is distinct from the same treatment on another weekday', async () => {
    const repeatRules = await restoreRepeatRules([
      buildOccurrence('2027-02-08T20:00', 'done', 'weekly'),
      buildOccurrence('2027-02-11T20:00', 'planned', 'weekly'),
    ]);

    expect(repeatRules).toEqual(['weekly', 'weekly']);
  });
});

it.each([
  ['ended', '2027-06-01', '2027-02-05', '2027-02-05'],
  ['ended', '2027-06-01', '2027-03-01', '2027-02-10'],
  ['ended', '2027-02-03', '2027-02-05', '2027-02-03'],
  ['active', '2027-06-01', '2027-02-05', '2027-06-01'],
])(
  'on 10 February, a prescription %s until %s and exported on %s ends on %s',
  async (status, endDate, exportDate, expectedEndDate) => {
    const { prescriptions } = await restoreRecords({
      exportedAt: `${exportDate}T09:00:00+01:00`,
      prescriptions: [buildPrescription({ status, endDate })],
    });

    expect(prescriptions[0].endDate).toBe(expectedEndDate);
  },
);
