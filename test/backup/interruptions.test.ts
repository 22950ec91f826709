import { buildEvent } from '../builders';
import { writeFakeImage } from '../fakes/fakeImage';
import { buildBackupJson, buildBackupZip } from './backupFiles';
import { COMPLETE_DIARY } from './completeDiary';
import {
  addReportAndSnooze,
  buildEntries,
  buildPhotos,
  createDiary,
  restoreBackup,
} from './diaryState';
import { listFaultOutcomes, runWithEachFault } from './faultInjection';

const BACKUP = buildBackupZip({
  intakeOutputs: buildEntries(3),
  events: [buildEvent({ reminderMin: 0 })],
  photos: buildPhotos(['line-site', 'stoma']),
});

async function createApp() {
  const app = await createDiary(COMPLETE_DIARY);
  await addReportAndSnooze(app);
  await app.services.preferences.updatePreferences({ isAppLockEnabled: true });
  await app.services.reminders.reconcileReminders();
  return app;
}

async function addPhoto({ services, fileSystem }) {
  await writeFakeImage(fileSystem, '/temporary/capture.jpg');
  await services.photos.addPhoto('/temporary/capture.jpg', {
    id: 'stoma',
    takenAt: '2027-02-10T14:00:00+01:00',
    caption: null,
  });
}

describe.each([
  ['restore', app => restoreBackup(app, BACKUP)],
  ['erase', ({ services }) => services.erase.eraseAllData()],
  ['photo save', addPhoto],
  [
    'photo delete',
    ({ services }) => services.photos.deletePhoto(COMPLETE_DIARY.photos[0]),
  ],
])('%s', (_name, runAction) => {
  it('leaves the state that it reports, whichever operation fails', async () => {
    const outcomes = await listFaultOutcomes({
      createApp,
      runAction,
      fault: 'failure',
    });

    expect(outcomes).toEqual(['rejected: old state', 'resolved: new state']);
  });

  it('leaves the whole old or new state, wherever the process is killed', async () => {
    const outcomes = await listFaultOutcomes({
      createApp,
      runAction,
      fault: 'kill',
    });

    expect(outcomes).toEqual(['killed: old state', 'killed: new state']);
  });
});

describe('a restore on a new phone that is killed after its commit', () => {
  async function listRestoredStates(overrides) {
    const { runs } = await runWithEachFault({
      async createApp() {
        const app = await createDiary({ profile: null });
        app.reminders.permissionStatus.notifications = 'undetermined';
        return app;
      },
      runAction: app => restoreBackup(app, buildBackupJson(overrides)),
      fault: 'kill',
    });
    return runs
      .map(run => run.finalState)
      .filter(state => 'profiles' in state.tables);
  }

  it('has the app lock on', async () => {
    const states = await listRestoredStates({ isAppLockEnabled: true });

    const lockStates = new Set(states.map(state => state.isAppLockEnabled));
    expect([...lockStates]).toEqual([true]);
  });

  it('has its reminder scheduled', async () => {
    const states = await listRestoredStates({
      events: [
        buildEvent({ at: '2027-02-11T20:00', repeat: 'none', reminderMin: 0 }),
      ],
    });

    const counts = new Set(states.map(state => state.notificationIds.length));
    expect([...counts]).toEqual([1]);
  });
});
