import type { AppDriver } from '../helpers/appDriver';
import { defineScreenshots } from './defineScreenshots';

const pressContinue = (app: AppDriver) =>
  app.pressControl(app.t('common.continue'));

async function answerName(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('onboarding.getStarted'));
  await app.fillField(app.t('settings.profile.alias'), 'Camille');
}

async function answerNutrition(app: AppDriver): Promise<void> {
  await answerName(app);
  await pressContinue(app);
  await app.pressControl(app.t('common.categories.PN'));
}

async function openLaterStep(
  app: AppDriver,
  stepNumber: number,
): Promise<void> {
  await answerNutrition(app);
  for (let current = 2; current < stepNumber; current++) {
    await pressContinue(app);
  }
}

defineScreenshots([
  { name: 'welcome' },
  { name: 'startup-error', options: { fail: 'start' } },
  { name: 'startup-corrupt', options: { fail: 'databaseFile' } },
  { name: 'setup-name', runSteps: answerName },
  { name: 'setup-nutrition', runSteps: answerNutrition },
  {
    name: 'setup-details',
    async runSteps(app) {
      await openLaterStep(app, 3);
      await app.fillField(app.t('settings.profile.weight'), '480');
      await pressContinue(app);
    },
  },
  {
    name: 'setup-categories',
    runSteps: app => openLaterStep(app, 4),
    isTall: true,
  },
  {
    name: 'setup-parameters',
    async runSteps(app) {
      await openLaterStep(app, 5);
      await app.pressControl(app.t('parameters.presets.weight'));
    },
  },
]);
