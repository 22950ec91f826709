import { exportBackup, restoreBackup } from '../../test/backup/diaryState';
import { buildIntakeOutput } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

function buildUrine(date, volumeMl) {
  return buildIntakeOutput({
    kind: 'urine',
    at: `${date}T09:00:00+01:00`,
    volumeMl,
  });
}

async function listUsedVolumes(services) {
  const templates = await services.diary.listUsedTemplates();
  return templates.map(({ volumeMl }) => volumeMl);
}

it('orders by use, then by the latest date', async () => {
  const { services } = await createTestServices({
    intakeOutputs: [
      buildUrine('2027-02-01', 400),
      buildUrine('2027-02-02', 400),
      buildUrine('2027-02-03', 100),
      buildUrine('2027-02-04', 250),
    ],
  });

  expect(await listUsedVolumes(services)).toEqual([400, 250, 100]);
});

it('covers the 14 days before today', async () => {
  const { services } = await createTestServices({
    intakeOutputs: [
      buildUrine('2027-01-26', 100),
      buildUrine('2027-01-27', 200),
      buildUrine('2027-02-09', 300),
      buildUrine('2027-02-10', 400),
    ],
  });

  expect(await listUsedVolumes(services)).toEqual([300, 200]);
});

describe('after the first read of the day and a late entry for yesterday', () => {
  let app;

  beforeEach(async () => {
    app = await createTestServices({
      intakeOutputs: [buildUrine('2027-02-08', 200)],
    });
    await app.services.diary.listUsedTemplates();
    await app.services.diary.saveIntakeOutput(buildUrine('2027-02-09', 450));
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
    intakeOutputs: [buildUrine('2027-02-08', 200)],
  });
  database.failStatements(/insert/);

  expect(await listUsedVolumes(services)).toEqual([200]);
});
