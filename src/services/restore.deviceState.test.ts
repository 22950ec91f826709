import { buildBackupJson } from '../../test/backup/backupFiles';
import { createDiary, restoreBackup } from '../../test/backup/diaryState';
import { buildEvent } from '../../test/builders';

describe('reminders', () => {
  const series = {
    id: 'series',
    repeat: 'daily',
    endDate: '2027-02-12',
    reminderMin: 0,
  };
  const events = [buildEvent({ ...series, at: '2027-02-01T11:00' })];
  const backup = buildBackupJson({
    events: [buildEvent({ ...series, at: '2027-02-01T20:00' })],
  });

  it('are only the restored 20:00 series after it replaces an 11:00 series', async () => {
    const app = await createDiary({ events });

    await restoreBackup(app, backup);

    expect(
      app.reminders.pendingTriggers.map(({ fireAt }) =>
        new Date(fireAt).toISOString(),
      ),
    ).toEqual([
      '2027-02-10T19:00:00.000Z',
      '2027-02-11T19:00:00.000Z',
      '2027-02-12T19:00:00.000Z',
    ]);
  });

  it('of the replaced diary are dismissed', async () => {
    const app = await createDiary({ events });
    app.clock.setTime('2027-02-11T11:01:00+01:00');
    expect(app.reminders.deliverDueTriggers()).toHaveLength(1);

    await restoreBackup(app, backup);

    expect(app.reminders.displayedNotifications).toEqual([]);
  });

  it('are scheduled on a new phone that has not asked for permission', async () => {
    const app = await createDiary({ profile: null });
    app.reminders.permissionStatus.notifications = 'undetermined';

    await restoreBackup(app, backup);

    expect(app.reminders.pendingTriggers).toHaveLength(3);
  });
});

it('deletes the shared copies of the replaced diary', async () => {
  const app = await createDiary();
  await app.fileSystem.writeText('/cache/shared-report.pdf', '%PDF');

  await restoreBackup(app, buildBackupJson());

  expect(app.fileSystem.listFilePaths()).toEqual([]);
});

it('takes the last backup time from the restored backup', async () => {
  const app = await createDiary();

  await restoreBackup(app, buildBackupJson());

  expect(app.services.preferences.getPreferences().lastBackupAt).toBe(
    '2027-02-10T09:00:00+01:00',
  );
});

it('clears the image cache', async () => {
  const app = await createDiary();

  await restoreBackup(app, buildBackupJson());

  expect(app.photoRenderer.cacheClearCount).toBe(1);
});
