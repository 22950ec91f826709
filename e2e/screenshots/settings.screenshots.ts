import type { AppDriver } from '../helpers/appDriver';
import { defineScreenshots } from './defineScreenshots';

const options = { scenario: 'adult' } as const;

async function openSettingsRow(app: AppDriver, title: string): Promise<void> {
  await app.pressControl(app.t('common.settings'));
  await app.pressControl(title);
}

async function changeProfile(app: AppDriver): Promise<void> {
  await openSettingsRow(app, app.t('settings.profile.edit'));
  await app.fillField(app.t('settings.profile.weight'), '49');
}

defineScreenshots([
  {
    name: 'settings',
    options,
    runSteps: app => app.pressControl(app.t('common.settings')),
    isTall: true,
  },
  {
    name: 'settings-tracking',
    options,
    runSteps: app => openSettingsRow(app, app.t('settings.tracking.title')),
  },
  {
    name: 'settings-appearance',
    options,
    runSteps: app => openSettingsRow(app, app.t('settings.appearance')),
  },
  { name: 'profile-form', options, runSteps: changeProfile, isTall: true },
  {
    name: 'profile-date-picker',
    options,
    async runSteps(app) {
      await changeProfile(app);
      await app.pressControl(`${app.t('settings.profile.birthDate')},`);
    },
  },
  {
    name: 'profile-discard',
    options,
    async runSteps(app) {
      await changeProfile(app);
      await app.pressControl(app.t('common.back'));
    },
  },
  {
    name: 'profile-save-error',
    options,
    async runSteps(app) {
      await changeProfile(app);
      await app.setFaults({ fail: 'write' });
      await app.pressControl(app.t('common.save'));
    },
  },
]);
