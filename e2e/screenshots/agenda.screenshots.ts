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

async function openReminderSettings({
  pressControl,
  t,
}: AppDriver): Promise<void> {
  await pressControl(t('common.settings'));
  await pressControl(t('reminders.title'));
}

function scrollToText({ getText }: AppDriver, text: string): Promise<void> {
  return getText(text).evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

defineScreenshots([
  { name: 'agenda-list', options: adult, runSteps: openAgenda },
  {
    name: 'agenda-history',
    options: adult,
    async runSteps(app) {
      await openAgenda(app);
      await scrollToText(app, app.t('agenda.history'));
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
    name: 'agenda-month-error',
    options: { ...adult, fail: 'read:event_outcomes' },
    runSteps: openMonth,
  },
  {
    name: 'agenda-month-loading',
    options: adult,
    async runSteps(app) {
      await openAgenda(app);
      await app.setFaults({ hang: 'read:event_outcomes' });
      await app.pressControl(app.t('agenda.views.month'));
    },
  },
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
    runSteps: app => scrollToText(app, app.t('agenda.comingUp')),
  },
  {
    name: 'agenda-on-today-after-midnight',
    options: {
      scenario: 'empty',
      time: '2027-01-09T00:20:00+01:00',
      records: {
        events: [buildEvent({ at: '2027-01-08T23:00', repeat: 'daily' })],
      },
    },
    runSteps: app => scrollToText(app, app.t('agenda.comingUp')),
  },
  {
    name: 'agenda-on-today-notifications-denied',
    options: { ...adult, notifications: 'denied' },
    runSteps: app => scrollToText(app, app.t('reminders.banners.offMessage')),
  },
  {
    name: 'agenda-on-today-error',
    options: { ...adult, fail: 'read:event_outcomes' },
    runSteps: app => scrollToText(app, app.t('agenda.loadFailed')),
  },
  {
    name: 'agenda-on-today-scheduling-failed',
    options: { ...adult, fail: 'read:snoozes' },
  },
  { name: 'reminder-settings', options: adult, runSteps: openReminderSettings },
  {
    name: 'reminder-settings-denied',
    options: { ...adult, notifications: 'denied', exactAlarms: 'denied' },
    isTall: true,
    runSteps: openReminderSettings,
  },
  {
    name: 'reminder-settings-not-asked',
    options: { scenario: 'empty', notifications: 'undetermined' },
    runSteps: openReminderSettings,
  },
]);
