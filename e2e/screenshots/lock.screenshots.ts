import { defineScreenshots } from './defineScreenshots';

defineScreenshots([
  {
    name: 'lock',
    options: { scenario: 'empty', preferences: { isAppLockEnabled: true } },
    runSteps: ({ pressControl, t }) => pressControl(t('common.cancel')),
  },
  {
    name: 'lock-enabled',
    options: { scenario: 'empty' },
    async runSteps({ pressControl, t }) {
      await pressControl(t('common.settings'));
      await pressControl(t('lock.title'));
      await pressControl('Authenticate');
    },
  },
  {
    name: 'lock-no-passcode',
    options: { scenario: 'empty', passcode: 'none' },
    async runSteps({ pressControl, t }) {
      await pressControl(t('common.settings'));
      await pressControl(t('lock.title'));
    },
  },
]);
