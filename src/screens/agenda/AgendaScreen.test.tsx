import { screen } from '@testing-library/react-native';
import { listStatuses } from '../../../test/agenda/reminderDriver';
import { buildEvent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  waitForIdle,
} from '../../../test/userActions';

const now = '2027-02-10T10:00:00+01:00';
const clinic = buildEvent({
  kind: 'appointment',
  title: 'Nutrition clinic',
  at: '2027-03-02T10:30',
});

async function openAgenda(events) {
  const app = await renderApp({ now, events });
  await openTab('Agenda');
  return app;
}

describe('list', () => {
  it('opens the form from the empty state', async () => {
    await openAgenda([]);

    await pressButton('Add an event');

    expect(screen.getByText('New event')).toBeVisible();
  });

  it('marks a missed event done', async () => {
    const app = await openAgenda([buildEvent({ at: '2027-02-08T08:30' })]);

    await pressCheckbox('Done: Line lock, Monday 8 February at 08:30');

    expect(await listStatuses(app, '2027-02-08')).toEqual([
      '2027-02-08T08:30 done',
    ]);
  });

  it('undoes marking an event done', async () => {
    await openAgenda([buildEvent()]);
    await pressCheckbox(/Line lock/);

    await pressButton('Undo');

    expect(
      screen.getByRole('checkbox', { name: /Line lock/ }),
    ).not.toBeChecked();
  });

  it('shows an event as missed once 24 hours pass while the list is open', async () => {
    const app = await openAgenda([buildEvent({ at: '2027-02-09T10:01' })]);

    app.clock.advanceMinutes(1);
    await advanceTimers(60_000);
    await waitForIdle();

    expect(screen.getByText('Missed')).toBeVisible();
  });

  it('shows earlier history a page at a time', async () => {
    await openAgenda([buildEvent({ at: '2026-01-01T20:00', repeat: 'daily' })]);
    expect(screen.getAllByText('Missed')).toHaveLength(15);

    await pressButton('Show earlier');

    expect(screen.getAllByText('Missed')).toHaveLength(30);
  });

  it('loads again on Retry after a failed read', async () => {
    const app = await renderApp({ now, events: [clinic] });
    app.database.failStatements(/"events"/);
    await openTab('Agenda');
    app.database.setStatementListener(null);

    await pressButton('Retry');

    expect(screen.getByText('Nutrition clinic')).toBeVisible();
  });

  it('opens the report from an upcoming appointment', async () => {
    await openAgenda([clinic]);

    await pressButton('Prepare report');

    expect(screen.getByRole('heading', { name: /^Report/ })).toBeVisible();
  });
});

describe('month', () => {
  const series = buildEvent({ at: '2027-02-02T20:00', repeat: 'weekly' });

  it('shows the occurrences of the selected day', async () => {
    await openAgenda([series]);
    await pressRadio('Month');

    await pressRadio('Tuesday 23 February, 1 treatment');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(
      'Done: Line lock, Tuesday 23 February at 20:00',
    );
  });

  it('counts the events of each day in the next month', async () => {
    await openAgenda([series, clinic]);
    await pressRadio('Month');

    await pressButton('Next month');

    expect(
      screen.getByLabelText('Tuesday 2 March, 1 appointment, 1 treatment'),
    ).toBeVisible();
  });

  it('adds an event on the selected day', async () => {
    await openAgenda([]);
    await pressRadio('Month');
    await pressRadio('Thursday 18 February');

    await pressButton('Add event');

    expect(screen.getByLabelText('Date, Thursday 18 February')).toBeVisible();
  });

  it('selects the pressed day west of Greenwich', async () => {
    setTimeZone('America/Los_Angeles');
    await openAgenda([]);
    await pressRadio('Month');

    await pressRadio('1');

    expect(screen.getByText('Monday 1 February')).toBeVisible();
  });
});
