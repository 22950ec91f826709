import { buildBackupJson } from '../../test/backup/backupFiles';
import { COMPLETE_DIARY } from '../../test/backup/completeDiary';
import {
  createDiary,
  exportBackup,
  restoreBackup,
} from '../../test/backup/diaryState';

async function createLockedPhone() {
  const app = await createDiary(COMPLETE_DIARY);
  await app.services.appLock.setAppLockEnabled(true);
  await app.services.reminders.reconcileReminders();
  return app;
}

async function moveToNewPhone(oldPhone, authentication = {}) {
  const newPhone = await createDiary({ profile: null });
  Object.assign(newPhone.deviceAuthentication, authentication);
  await restoreBackup(newPhone, await exportBackup(oldPhone));
  return newPhone;
}

function isAppLockEnabled({ services }) {
  return services.preferences.getPreferences().isAppLockEnabled;
}

it('turns the app lock on', async () => {
  const newPhone = await moveToNewPhone(await createLockedPhone());

  expect(isAppLockEnabled(newPhone)).toBe(true);
});

it.each([{ isPromptAccepted: false }, { hasPasscode: false }])(
  'leaves the app lock off with %j',
  async authentication => {
    const newPhone = await moveToNewPhone(
      await createLockedPhone(),
      authentication,
    );

    expect(isAppLockEnabled(newPhone)).toBe(false);
  },
);

it('turns the app lock off again when the restore fails', async () => {
  const app = await createDiary({ profile: null });
  app.database.failStatements(/insert/);

  await expect(
    restoreBackup(app, buildBackupJson({ isAppLockEnabled: true })),
  ).rejects.toThrow('Simulated');

  expect(isAppLockEnabled(app)).toBe(false);
});

it('shows no prompt when the old phone had no app lock', async () => {
  const newPhone = await moveToNewPhone(await createDiary());

  expect(newPhone.deviceAuthentication.promptMessages).toEqual([]);
});

it('never turns the app lock off', async () => {
  const app = await createLockedPhone();

  await restoreBackup(app, buildBackupJson({ isAppLockEnabled: false }));

  expect(isAppLockEnabled(app)).toBe(true);
});

it('schedules the reminders of the old phone, with their neutral wording', async () => {
  const oldPhone = await createLockedPhone();

  const newPhone = await moveToNewPhone(oldPhone);

  expect(newPhone.reminders.pendingTriggers).toEqual(
    oldPhone.reminders.pendingTriggers,
  );
});

it('schedules the end of a running infusion', async () => {
  const newPhone = await moveToNewPhone(await createLockedPhone());

  expect(
    newPhone.reminders.pendingTriggers.map(({ target }) => target),
  ).toContainEqual({ kind: 'infusion', infusionId: 'saline' });
});
