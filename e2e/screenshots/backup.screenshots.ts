import { generateScenario } from '../../dev/scenarios/generateScenario';
import { buildBackupJson, buildBackupZip } from '../../test/backup/backupFiles';
import { buildIntakeOutput } from '../../test/builders';
import type { AppDriver } from '../helpers/appDriver';
import { chooseFile } from '../helpers/files';
import { defineScreenshots } from './defineScreenshots';

const EXPORTED_AT = '2026-12-27T19:12:00+01:00';
const BACKUP_FIELDS = {
  ...generateScenario('adult', new Date(EXPORTED_AT)),
  exportedAt: EXPORTED_AT,
};
const BACKUP = buildBackupZip(BACKUP_FIELDS);

async function openBackup({ pressControl, t }: AppDriver): Promise<void> {
  await pressControl(t('common.settings'));
  await pressControl(new RegExp(`^${t('backup.title')}`));
}

async function saveBackup(app: AppDriver): Promise<void> {
  await openBackup(app);
  await app.pressControl(app.t('backup.save'));
}

async function chooseBackup(
  { page, pressControl, t }: AppDriver,
  contents: string | Uint8Array,
): Promise<void> {
  await pressControl(t('backup.restore.title'));
  await chooseFile(page, () => pressControl(t('backup.restore.chooseFile')), {
    name: 'backup.zip',
    buffer: Buffer.from(contents),
  });
}

async function restoreBackup(
  app: AppDriver,
  contents: string | Uint8Array,
): Promise<void> {
  await chooseBackup(app, contents);
  await app.pressControl(new RegExp(`^${app.t('backup.restore.confirm')}$`));
}

async function restoreWithReminders(app: AppDriver): Promise<void> {
  await restoreBackup(app, BACKUP);
  await app.pressControl('Allow');
}

async function openErase({
  pressControl,
  getText,
  t,
}: AppDriver): Promise<void> {
  await pressControl(t('common.settings'));
  await pressControl(t('settings.eraseData'));
  await getText(t('backup.erase.contents')).waitFor();
}

defineScreenshots([
  { name: 'backup', options: { scenario: 'adult' }, runSteps: openBackup },
  { name: 'backup-none', options: { scenario: 'empty' }, runSteps: openBackup },
  {
    name: 'backup-saving',
    options: { scenario: 'adult', hang: 'archive' },
    runSteps: saveBackup,
  },
  {
    name: 'backup-saved',
    options: { scenario: 'adult' },
    runSteps: saveBackup,
  },
  {
    name: 'backup-failed',
    options: { scenario: 'adult', fail: 'archive' },
    runSteps: saveBackup,
  },
  {
    name: 'backup-prompt',
    options: {
      scenario: 'adult',
      preferences: { lastBackupAt: '2026-11-28T10:00:00+01:00' },
    },
    runSteps: ({ getText, t }) =>
      getText(t('backup.prompt.title')).evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      ),
  },
  {
    name: 'restore',
    runSteps: ({ pressControl, t }) => pressControl(t('backup.restore.title')),
  },
  {
    name: 'restore-checking',
    options: { hang: 'archive' },
    runSteps: app => chooseBackup(app, BACKUP),
  },
  { name: 'restore-new-phone', runSteps: app => chooseBackup(app, BACKUP) },
  {
    name: 'restore-replacing',
    options: { scenario: 'adult' },
    isTall: true,
    async runSteps(app) {
      await openBackup(app);
      await chooseBackup(app, buildBackupJson(BACKUP_FIELDS));
    },
  },
  { name: 'restore-foreign-file', runSteps: app => chooseBackup(app, '%PDF') },
  {
    name: 'restore-invalid-record',
    runSteps: app =>
      chooseBackup(
        app,
        buildBackupJson({
          intakeOutputs: [{ ...buildIntakeOutput(), volumeMl: 9000 }],
        }),
      ),
  },
  {
    name: 'restore-running',
    options: { hang: 'write:insert into "events"' },
    runSteps: restoreWithReminders,
  },
  {
    name: 'restore-without-lock',
    options: { passcode: 'none' },
    runSteps: app =>
      restoreBackup(app, buildBackupJson({ isAppLockEnabled: true })),
  },
  {
    name: 'restore-failed',
    options: { fail: 'write:insert' },
    runSteps: restoreWithReminders,
  },
  {
    name: 'quarantine-confirmation',
    options: { fail: 'databaseFile' },
    runSteps: ({ pressControl, t }) =>
      pressControl(t('backup.quarantine.start')),
  },
  {
    name: 'quarantine-files',
    options: { fail: 'databaseFile' },
    isTall: true,
    async runSteps(app) {
      await app.pressControl(app.t('backup.quarantine.start'));
      await app.setFaults({});
      await app.pressControl(app.t('backup.quarantine.confirm'));
      await restoreBackup(app, buildBackupJson({ exportedAt: EXPORTED_AT }));
      await openBackup(app);
    },
  },
  {
    name: 'erase',
    options: { scenario: 'adult' },
    isTall: true,
    runSteps: openErase,
  },
  {
    name: 'erase-read-error',
    options: { scenario: 'adult', fail: 'read:count(*) from "profiles"' },
    runSteps: openErase,
  },
  {
    name: 'erase-confirmation',
    options: { scenario: 'adult' },
    async runSteps(app) {
      await openErase(app);
      await app.pressControl(app.t('settings.eraseData'));
    },
  },
]);
