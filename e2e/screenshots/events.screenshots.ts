import type { AppDriver } from '../helpers/appDriver';
import { defineScreenshots } from './defineScreenshots';

const adult = { scenario: 'adult' } as const;

async function openEventForm(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('common.tabs.Agenda'));
  await app.pressControl(app.t('agenda.addEvent'));
}

async function openOccurrence(app: AppDriver, title: string): Promise<void> {
  await app.pressControl(app.t('common.tabs.Agenda'));
  await app.page.getByRole('button', { name: title }).first().click();
}

async function openOccurrenceWithFault(
  app: AppDriver,
  fault: 'fail' | 'hang',
): Promise<void> {
  await app.getText('Line lock').waitFor();
  await app.setFaults({ [fault]: 'read:event_outcomes' });
  await app.getText('Line lock').click();
}

defineScreenshots([
  { name: 'event-form', options: adult, isTall: true, runSteps: openEventForm },
  {
    name: 'event-form-suggestion',
    options: adult,
    isTall: true,
    async runSteps(app) {
      await openEventForm(app);
      await app.pressControl(app.t('agenda.suggestions.dressing'));
      await app.pressControl(app.t('reminders.offset.custom'));
      await app.fillField(app.t('reminders.offset.minutes'), '120');
    },
  },
  {
    name: 'event-form-errors',
    options: adult,
    isTall: true,
    async runSteps(app) {
      await openEventForm(app);
      await app.pressControl(app.t('agenda.form.repeatChoices.interval'));
      await app.fillField(app.t('agenda.form.intervalDays'), '0');
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'event-form-notifications-denied',
    options: { ...adult, notifications: 'denied' },
    isTall: true,
    runSteps: openEventForm,
  },
  {
    name: 'event-form-edit-series',
    options: adult,
    async runSteps(app) {
      await openOccurrence(app, 'Change dressing');
      await app.pressControl(app.t('common.edit'));
    },
  },
  {
    name: 'occurrence-planned',
    options: adult,
    runSteps: app => openOccurrence(app, 'Change dressing'),
  },
  {
    name: 'occurrence-appointment',
    options: adult,
    isTall: true,
    runSteps: app => openOccurrence(app, 'Nutrition clinic'),
  },
  {
    name: 'occurrence-missed',
    options: adult,
    runSteps: app => openOccurrence(app, 'Blood test'),
  },
  {
    name: 'occurrence-done',
    options: adult,
    async runSteps(app) {
      await openOccurrence(app, 'Line lock');
      await app.pressControl(app.t('agenda.markDone'));
    },
  },
  {
    name: 'occurrence-skipped',
    options: adult,
    async runSteps(app) {
      await openOccurrence(app, 'Line lock');
      await app.pressControl(app.t('agenda.skip'));
    },
  },
  {
    name: 'occurrence-delete-series',
    options: adult,
    async runSteps(app) {
      await openOccurrence(app, 'Line lock');
      await app.pressControl(app.t('common.delete'));
    },
  },
  {
    name: 'occurrence-loading',
    options: adult,
    runSteps: app => openOccurrenceWithFault(app, 'hang'),
  },
  {
    name: 'occurrence-error',
    options: adult,
    runSteps: app => openOccurrenceWithFault(app, 'fail'),
  },
]);
