import { buildIntakeOutput, buildQolEntry } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

describe('saveIntakeOutput', () => {
  it('updates the entry that has the same id', async () => {
    const entry = buildIntakeOutput();
    const { services } = await createTestServices({ intakeOutputs: [entry] });
    await services.diary.saveIntakeOutput({ ...entry, volumeMl: 100 });

    expect(
      await services.diary.listIntakeOutputs({
        from: '2027-02-10',
        to: '2027-02-10',
      }),
    ).toEqual([{ ...entry, volumeMl: 100 }]);
  });

  it('stores no entry when the dry weight cannot be stored', async () => {
    const { services, database } = await createTestServices();
    database.failStatements(/update "profiles"/);

    await expect(
      services.diary.saveIntakeOutput(
        buildIntakeOutput({ id: 'nappy', kind: 'nappy' }),
        25,
      ),
    ).rejects.toThrow('Simulated failure');
    expect(await services.diary.findIntakeOutput('nappy')).toBeNull();
  });
});

describe('saveQolEntry', () => {
  const qolEntries = [buildQolEntry({ id: 'stored' })];

  it('rejects a second entry for one date', async () => {
    const { services } = await createTestServices({ qolEntries });

    await expect(services.diary.saveQolEntry(buildQolEntry())).rejects.toThrow(
      'UNIQUE',
    );
  });

  it('replaces the entry whose id is replacedId', async () => {
    const { services } = await createTestServices({ qolEntries });
    await services.diary.saveQolEntry(buildQolEntry({ id: 'new' }), 'stored');

    expect(await services.diary.findQolEntry('2027-02-10')).toMatchObject({
      id: 'new',
    });
  });

  it('keeps the replaced entry when the write fails', async () => {
    const { services, database } = await createTestServices({ qolEntries });
    database.failStatements(/insert/);

    await expect(
      services.diary.saveQolEntry(buildQolEntry(), 'stored'),
    ).rejects.toThrow('Simulated failure');
    expect(await services.diary.findQolEntry('2027-02-10')).toMatchObject({
      id: 'stored',
    });
  });
});

it('finds the latest quality-of-life entry on or before a date', async () => {
  const { services } = await createTestServices({
    qolEntries: ['2027-02-01', '2027-02-04', '2027-02-09'].map(date =>
      buildQolEntry({ date }),
    ),
  });

  expect(await services.diary.findLatestQolEntry('2027-02-08')).toMatchObject({
    date: '2027-02-04',
  });
});
