import { buildEvent } from '../builders';
import { writeFakeImage } from '../fakes/fakeImage';
import { buildBackupZip } from './backupFiles';
import { COMPLETE_DIARY } from './completeDiary';
import {
  addReportAndSnooze,
  buildEntries,
  buildPhotos,
  createDiary,
  restoreBackup,
} from './diaryState';
import { listFaultOutcomes } from './faultInjection';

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
