import type { AppDriver } from '../helpers/appDriver';
import { defineScreenshots } from './defineScreenshots';

async function openAbout({ pressControl, t }: AppDriver): Promise<void> {
  await pressControl(t('common.settings'));
  await pressControl(t('settings.about'));
}

const options = { scenario: 'empty' } as const;

defineScreenshots([
  { name: 'about', options, isTall: true, runSteps: openAbout },
  {
    name: 'about-license',
    options,
    async runSteps(app) {
      await openAbout(app);
      await app.pressControl('MIT License');
    },
  },
  {
    name: 'about-license-text',
    options,
    async runSteps(app) {
      await openAbout(app);
      await app.pressControl('Literata');
      await app.pressControl(app.t('about.licenseText'));
    },
  },
]);
