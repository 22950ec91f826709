import { act, render, screen } from '@testing-library/react-native';
import { deliverTriggersAt } from '../../test/agenda/reminderDriver';
import {
  buildActiveInfusion,
  buildCollectionPeriod,
  buildEvent,
} from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressButton, typeText, waitForIdle } from '../../test/userActions';
import { App } from '../App';
import { registerReminderHandler } from '../services/loadServices';

const now = '2027-02-10T10:00:00+01:00';
const events = [buildEvent({ at: '2027-02-10T20:00', reminderMin: 0 })];
const infusion = buildActiveInfusion({
  startAt: '2027-02-10T08:00:00+01:00',
  expectedDurationMin: 720,
});

async function tapReminderAt20(app) {
  const [notification] = deliverTriggersAt(app, '2027-02-10T20:00:00+01:00');
  await act(() => app.reminders.pressAction(notification.id, 'open'));
  await waitForIdle();
}

it('opens the occurrence of a tapped reminder', async () => {
  await tapReminderAt20(await renderApp({ now, events }));

  expect(screen.getByText('Today at 20:00')).toBeVisible();
});

it('opens the occurrence when the tap starts the app', async () => {
  const app = await renderApp({ now, events });
  screen.unmount();
  const dependencies = { ...app.dependencies };
  registerReminderHandler(dependencies);

  await tapReminderAt20(app);
  render(<App dependencies={dependencies} />);
  await waitForIdle();

  expect(screen.getByText('Today at 20:00')).toBeVisible();
});

it('returns to Today at the end of an infusion', async () => {
  const app = await renderApp({ now, activeInfusions: [infusion] });
  await pressButton('Settings');

  await tapReminderAt20(app);

  expect(
    screen.getByRole('button', { name: /^Finish infusion/ }),
  ).toBeVisible();
});

it('stays on a changed form at the end of an infusion', async () => {
  const app = await renderApp({ now, activeInfusions: [infusion] });
  await pressButton('Add urine');
  await typeText('Volume', '350');

  await tapReminderAt20(app);

  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('350');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('opens the collections at the end of one', async () => {
  const period = buildCollectionPeriod({
    startAt: '2027-02-09T20:00:00+01:00',
    durationHours: 24,
  });

  await tapReminderAt20(await renderApp({ now, collectionPeriods: [period] }));

  expect(screen.getByRole('heading', { name: 'Collection' })).toBeVisible();
});

it('explains that a tapped event no longer exists', async () => {
  const { services } = await renderApp({ now });
  const target = {
    kind: 'occurrence',
    eventId: 'deleted',
    occurrenceAt: '2027-02-10T09:00',
  };

  await act(() =>
    services.reminders.handleAction({
      type: 'open',
      notificationId: 'stale',
      target,
    }),
  );
  await waitForIdle();

  expect(screen.getByText('This event is no longer here')).toBeVisible();
});
