import { screen } from '@testing-library/react-native';
import { listStatuses } from '../../../test/agenda/reminderDriver';
import { buildActiveInfusion, buildEvent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pickDate, pressCheckbox } from '../../../test/userActions';

const now = '2027-02-10T10:00:00+01:00';
const events = [buildEvent({ at: '2027-02-01T20:00', repeat: 'daily' })];

it('marks an event of today done in one tap', async () => {
  const app = await renderApp({ now, events });

  await pressCheckbox('Done: Line lock, Today at 20:00');

  expect(await listStatuses(app, '2027-02-10')).toEqual([
    '2027-02-10T20:00 done',
  ]);
});

it('marks last night’s event done after midnight', async () => {
  const app = await renderApp({ now: '2027-02-10T00:20:00+01:00', events });

  await pressCheckbox('Done: Line lock, Yesterday at 20:00');

  expect(await listStatuses(app, '2027-02-09', '2027-02-10')).toEqual([
    '2027-02-09T20:00 done',
    '2027-02-10T20:00 planned',
  ]);
});

it('disappears when nothing remains to do', async () => {
  await renderApp({ now, events });

  await pressCheckbox(/Line lock/);

  expect(screen.queryByText('Coming up')).toBeNull();
});

it('shows the status of the events of an earlier day', async () => {
  await renderApp({ now, events });

  await pickDate('Day shown', '2027-02-08');

  expect(screen.getByText('Missed')).toBeVisible();
});

describe('with notifications denied', () => {
  function prepareFakes({ reminders }) {
    reminders.permissionStatus.notifications = 'denied';
  }

  it('says that reminders are off while an infusion runs', async () => {
    const infusion = buildActiveInfusion({
      startAt: now,
      expectedDurationMin: 720,
    });

    await renderApp({ now, activeInfusions: [infusion], prepareFakes });

    expect(screen.getByText('Reminders are off')).toBeVisible();
  });

  it('shows no banner when no reminder is planned', async () => {
    await renderApp({ now, events, prepareFakes });

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});
