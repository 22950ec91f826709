import { exportBackup, restoreBackup } from '../../test/backup/diaryState';
import { buildIntakeOutputOn } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

async function listUsedVolumes(services) {
  const templates = await services.diary.listUsedTemplates();
  return templates.map(({ volumeMl }) => volumeMl);
}

it('orders by use, then by the latest date', async () => {
  const { services } = await createTestServices({
    intakeOutputs: [
      buildIntakeOutputOn('2027-02-01', 'urine', 400),
      buildIntakeOutputOn('2027-02-02', 'urine', 400),
      buildIntakeOutputOn('2027-02-03', 'urine', 100),
      buildIntakeOutputOn('2027-02-04', 'urine', 250),
    ],
  });

  expect(await listUsedVolumes(services)).toEqual([400, 250, 100]);
});

it('covers the 14 days before today', async () => {
  const { services } = await createTestServices({
    intakeOutputs: [
      buildIntakeOutputOn('2027-01-26', 'urine', 100),
      buildIntakeOutputOn('2027-01-27', 'urine', 200),
      buildIntakeOutputOn('2027-02-09', 'urine', 300),
      buildIntakeOutputOn('2027-02-10', 'urine', 400),
    ],
  });

  expect(await listUsedVolumes(services)).toEqual([300, 200]);
});

describe('after the first read of the day and a late entry for yesterday', () => {
  let app;

  beforeEach(async () => {
    app = await createTestServices({
      intakeOutputs: [buildIntakeOutputOn('2027-02-08', 'urine', 200)],
    });
    await app.services.diary.listUsedTemplates();
    await app.services.diary.saveIntakeOutput(
      buildIntakeOutputOn('2027-02-09', 'urine', 450),
    );
  });

  it('stays the same across a restart', async () => {
    expect(await listUsedVolumes(await app.restartServices())).toEqual([200]);
  });

  it('changes on the next day', async () => {
    app.clock.setTime('2027-02-11T00:01:00+01:00');

    expect(await listUsedVolumes(app.services)).toEqual([450, 200]);
  });

  it('changes when a backup of the same profile is restored', async () => {
    await restoreBackup(app, await exportBackup(app));

    expect(await listUsedVolumes(app.services)).toEqual([450, 200]);
  });

  it('is not stored in a flag', () => {
    expect([...app.flagStore.flags.keys()]).toEqual([]);
  });
});

it('returns the templates when the snapshot cannot be written', async () => {
  const { services, database } = await createTestServices({
    intakeOutputs: [buildIntakeOutputOn('2027-02-08', 'urine', 200)],
  });
  database.failStatements(/insert/);

  expect(await listUsedVolumes(services)).toEqual([200]);
});
