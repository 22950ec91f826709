import { buildEvent } from '../../test/builders';
import type { AppDriver } from '../helpers/appDriver';
import { defineScreenshots } from './defineScreenshots';

const adult = { scenario: 'adult' } as const;

const longAppointment = buildEvent({
  kind: 'appointment',
  title: 'Intestinal failure clinic with the dietitian and Dr Moreau',
  place: 'University Hospital, Outpatients, building C, second floor',
  at: '2027-01-08T20:30',
  repeat: 'weekly',
  repeatWeekdays: [1, 3, 5],
  endDate: '2027-03-31',
  reminderMin: 1440,
});

async function openAgenda({ pressControl, t }: AppDriver): Promise<void> {
  await pressControl(t('common.tabs.Agenda'));
}

async function openMonth(app: AppDriver): Promise<void> {
  await openAgenda(app);
  await app.pressControl(app.t('agenda.views.month'));
}

async function openEventForm(app: AppDriver): Promise<void> {
  await openAgenda(app);
  await app.pressControl(app.t('agenda.addEvent'));
}

async function openOccurrence(app: AppDriver, title: string): Promise<void> {
  await openAgenda(app);
  await app.page.getByRole('button', { name: title }).first().click();
}

async function openReminderSettings({
  pressControl,
  t,
}: AppDriver): Promise<void> {
  await pressControl(t('common.settings'));
  await pressControl(t('reminders.title'));
}

defineScreenshots([
  { name: 'agenda-list', options: adult, runSteps: openAgenda },
  {
    name: 'agenda-history',
    options: adult,
    async runSteps(app) {
      await openAgenda(app);
      await app
        .getText(app.t('agenda.history'))
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  {
    name: 'agenda-long-text',
    options: { scenario: 'empty', records: { events: [longAppointment] } },
    runSteps: openAgenda,
  },
  {
    name: 'agenda-nothing-upcoming',
    options: {
      scenario: 'empty',
      records: { events: [buildEvent({ at: '2026-12-10T20:00' })] },
    },
    runSteps: openAgenda,
  },
  {
    name: 'agenda-empty',
    options: { scenario: 'empty' },
    runSteps: openAgenda,
  },
  {
    name: 'agenda-loading',
    options: { ...adult, hang: 'read:max("occurrence_at")' },
    runSteps: openAgenda,
  },
  {
    name: 'agenda-error',
    options: { ...adult, fail: 'read:max("occurrence_at")' },
    runSteps: openAgenda,
  },
  {
    name: 'agenda-notifications-denied',
    options: { ...adult, notifications: 'denied' },
    runSteps: openAgenda,
  },
  {
    name: 'agenda-exact-alarms-denied',
    options: { ...adult, exactAlarms: 'denied' },
    runSteps: openAgenda,
  },
  {
    name: 'agenda-scheduling-failed',
    options: { ...adult, fail: 'read:snoozes' },
    runSteps: openAgenda,
  },
  { name: 'agenda-month', options: adult, runSteps: openMonth },
  {
    name: 'agenda-month-empty-day',
    options: { scenario: 'empty', records: { events: [buildEvent()] } },
    async runSteps(app) {
      await openMonth(app);
      await app.pressControl(app.t('agenda.nextMonth'));
    },
  },
  {
    name: 'agenda-on-today',
    options: adult,
    runSteps: ({ getText, t }) =>
      getText(t('agenda.comingUp')).evaluate(heading =>
        heading.scrollIntoView(),
      ),
  },
  {
    name: 'agenda-on-today-scheduling-failed',
    options: { ...adult, fail: 'read:snoozes' },
  },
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
  { name: 'reminder-settings', options: adult, runSteps: openReminderSettings },
  {
    name: 'reminder-settings-denied',
    options: { ...adult, notifications: 'denied', exactAlarms: 'denied' },
    runSteps: openReminderSettings,
  },
  {
    name: 'reminder-settings-not-asked',
    options: { scenario: 'empty', notifications: 'undetermined' },
    runSteps: openReminderSettings,
  },
]);
