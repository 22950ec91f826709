import { screen } from '@testing-library/react-native';
import {
  listPendingTimes,
  listStatuses,
} from '../../../test/agenda/reminderDriver';
import { renderApp } from '../../../test/renderApp';
import {
  foregroundApp,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  typeText,
} from '../../../test/userActions';

/** The form proposes Wednesday 10 February at 11:00, with a reminder at 10:30. */
async function openForm() {
  const app = await renderApp({ now: '2027-02-10T10:00:00+01:00' });
  await openTab('Agenda');
  await pressButton('Add event');
  await typeText('Title', 'Nurse visit');
  return app;
}

it('fills the form from a suggestion', async () => {
  const { services } = await openForm();

  await pressRadio('Change dressing');
  await pressButton('Save');

  const { current } = await services.agenda.getAgendaList(0);
  expect(current).toMatchObject([
    {
      event: {
        kind: 'treatment',
        title: 'Change dressing',
        repeat: 'weekly',
        suggestionKey: 'dressing',
      },
    },
  ]);
});

it('repeats on the chosen weekdays until the end date', async () => {
  const app = await openForm();

  await pressRadio('Weekly');
  await pressCheckbox('Friday');
  await pickDate('End date', '2027-02-17');
  await pressButton('Save');

  expect(listPendingTimes(app)).toEqual([
    '2027-02-10T09:30Z',
    '2027-02-12T09:30Z',
    '2027-02-17T09:30Z',
  ]);
});

it('moves the weekday of a weekly event with its date', async () => {
  await openForm();
  await pressRadio('Weekly');

  await pickDate('Date', '2027-02-15');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Monday',
  );
});

it('repeats every few days', async () => {
  const app = await openForm();

  await pressRadio('Every few days');
  await typeText('Repeat every', '3');
  await pressButton('Save');

  expect(await listStatuses(app, '2027-02-10', '2027-02-15')).toEqual([
    '2027-02-10T11:00 planned',
    '2027-02-13T11:00 planned',
  ]);
});

it('accepts typed minutes that begin like a preset', async () => {
  const app = await openForm();

  await pressRadio('Other');
  await typeText('Minutes before', '5');
  await typeText('Minutes before', '50');
  await pressButton('Save');

  expect(listPendingTimes(app)).toEqual(['2027-02-10T09:10Z']);
});

it('says when the reminder will arrive', async () => {
  await openForm();

  await pickDate('Date', '2027-02-12');
  await pressRadio('1 day before');

  expect(screen.getByText('Next reminder: Tomorrow at 11:00')).toBeVisible();
});

it('says that a reminder time has passed', async () => {
  await openForm();

  await pickTime('Time', '10:10');

  expect(
    screen.getByText('This reminder time has already passed'),
  ).toBeVisible();
});

it('promises no reminder while notifications are denied', async () => {
  const app = await openForm();

  app.reminders.permissionStatus.notifications = 'denied';
  await foregroundApp();

  expect(screen.queryByText(/^Next reminder/)).toBeNull();
});

it('shows the error of an empty title', async () => {
  await openForm();

  await typeText('Title', '');
  await pressButton('Save');

  expect(screen.getByText('Please fill this in')).toBeVisible();
});

it('keeps the typed text when the write fails', async () => {
  const app = await openForm();
  app.database.failStatements(/insert/);

  await pressButton('Save');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Nurse visit');
});

it('asks for permission on saving, then schedules the reminder', async () => {
  const app = await openForm();
  app.reminders.permissionStatus.notifications = 'undetermined';

  await pressButton('Save');

  expect(listPendingTimes(app)).toEqual(['2027-02-10T09:30Z']);
});
