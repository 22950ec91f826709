import { buildBackupJson } from '../../test/backup/backupFiles';
import { COMPLETE_DIARY } from '../../test/backup/completeDiary';
import { openDatabaseFile } from '../../test/backup/databaseFile';
import {
  addReportAndSnooze,
  buildEntries,
  createDiary,
  readDeviceState,
  restoreBackup,
} from '../../test/backup/diaryState';
import { buildProfile } from '../../test/builders';

async function createUsedDiary() {
  const app = await createDiary(COMPLETE_DIARY);
  await addReportAndSnooze(app);
  await app.services.preferences.updatePreferences({
    isAppLockEnabled: true,
    language: 'fr',
  });
  await app.services.reminders.reconcileReminders();
  await app.fileSystem.writeText('/cache/shared-report.pdf', '%PDF');
  app.clock.setTime('2027-02-10T14:31:00+01:00');
  expect(app.reminders.deliverDueTriggers()).toHaveLength(1);
  return app;
}

it('removes every record, file and notification', async () => {
  const app = await createUsedDiary();

  await app.services.erase.eraseAllData();

  expect(await readDeviceState(app)).toEqual({
    tables: {},
    files: {},
    notificationIds: [],
    isAppLockEnabled: false,
  });
});

it('removes every flag', async () => {
  const app = await createUsedDiary();

  await app.services.erase.eraseAllData();

  expect([...app.flagStore.flags.keys()]).toEqual([]);
});

it('clears the image cache', async () => {
  const app = await createUsedDiary();

  await app.services.erase.eraseAllData();

  expect(app.photoRenderer.cacheClearCount).toBe(1);
});

describe('the database file', () => {
  const backup = buildBackupJson({
    intakeOutputs: buildEntries(1000).map(entry => ({
      ...entry,
      notes: 'private note',
    })),
  });

  it.each(['private note', '2027-02-10', 'Sam'])(
    'keeps no trace of "%s"',
    async text => {
      const app = await openDatabaseFile();
      await restoreBackup(app, backup);
      expect(app.readDatabaseFile().includes(text)).toBe(true);

      await app.services.erase.eraseAllData();

      expect(app.readDatabaseFile().includes(text)).toBe(false);
    },
  );

  it('shrinks to the size of a new one', async () => {
    const app = await openDatabaseFile();
    const expectedByteCount = app.readDatabaseFile().length;
    await restoreBackup(app, backup);

    await app.services.erase.eraseAllData();

    expect(app.readDatabaseFile().length).toBe(expectedByteCount);
  });
});

it('clears the flags at the next launch when that failed', async () => {
  const app = await createUsedDiary();
  jest
    .spyOn(app.flagStore, 'clearFlags')
    .mockRejectedValueOnce(new Error('Simulated failure'));
  await app.services.erase.eraseAllData();

  await app.restartServices();

  expect([...app.flagStore.flags.keys()]).toEqual([]);
});

it('dismisses the notifications at the next launch when that failed', async () => {
  const app = await createUsedDiary();
  const dismissNotifications = jest
    .spyOn(app.reminders, 'dismissNotifications')
    .mockRejectedValue(new Error('Simulated failure'));
  await app.services.erase.eraseAllData();
  await app.services.reminders.reconcileReminders();
  dismissNotifications.mockRestore();

  await app.restartServices();

  expect(app.reminders.displayedNotifications).toEqual([]);
});

it('keeps the settings of a diary that was set up after an unfinished erase', async () => {
  const app = await createUsedDiary();
  app.database.failStatements(/VACUUM/);
  await app.services.erase.eraseAllData();
  await app.services.profile.completeSetup(buildProfile(), []);
  await app.services.preferences.updatePreferences({ isAppLockEnabled: true });

  const { preferences } = await app.restartServices();

  expect(preferences.getPreferences().isAppLockEnabled).toBe(true);
});
