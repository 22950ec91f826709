import { screen } from '@testing-library/react-native';
import {
  buildCollectionPeriod,
  buildIntakeOutput,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pickTime, pressButton, pressRadio } from '../../../test/userActions';

const runningPeriod = buildCollectionPeriod({
  startAt: '2027-02-09T08:00:00+01:00',
});
const urine = buildIntakeOutput({
  kind: 'urine',
  at: '2027-02-09T10:00:00+01:00',
  volumeMl: 2200,
});

async function openCollections(records) {
  const app = await renderApp(records);
  await pressButton('Settings');
  await pressButton('Collection');
  return app;
}

it('schedules a reminder at the end of a new collection', async () => {
  const { reminders } = await openCollections();
  await pressButton('Start a collection');
  await pressRadio('48 hours');
  await pressButton('Start');

  expect(reminders.pendingTriggers.map(({ fireAt }) => fireAt)).toEqual([
    Date.parse('2027-02-12T14:30:00+01:00'),
  ]);
});

it('refuses a start time in the future', async () => {
  await openCollections();
  await pressButton('Start a collection');
  await pickTime('Time', '18:00');
  await pressButton('Start');

  expect(screen.getByText('This time is in the future')).toBeOnTheScreen();
});

it('shows the undivided total while the collection runs', async () => {
  await openCollections({
    collectionPeriods: [runningPeriod],
    intakeOutputs: [urine],
  });

  expect(screen.getByText('2,200 mL')).toBeOnTheScreen();
});

it('shows the volume per 24 h once the collection has ended', async () => {
  await openCollections({
    collectionPeriods: [buildCollectionPeriod()],
    intakeOutputs: [urine],
  });

  expect(screen.getByText('1,100 mL')).toBeOnTheScreen();
});

it('cancels the reminder of a deleted collection', async () => {
  const { reminders } = await openCollections({
    collectionPeriods: [runningPeriod],
  });
  await pressButton('Edit collection');
  await pressButton('Delete');

  expect(reminders.pendingTriggers).toEqual([]);
});

it('shows a running collection on Today', async () => {
  await renderApp({ collectionPeriods: [runningPeriod] });

  expect(screen.getByText('End: Tomorrow at 08:00')).toBeOnTheScreen();
});

describe('a collection that ended on Wednesday at 08:00', () => {
  const records = {
    collectionPeriods: [buildCollectionPeriod()],
    intakeOutputs: [urine],
  };

  it('opens its totals from Today', async () => {
    await renderApp(records);
    await pressButton('Finished: see the totals');

    expect(screen.getByText('1,100 mL')).toBeOnTheScreen();
  });

  it('is absent from Today 24 hours later', async () => {
    await renderApp({ ...records, now: '2027-02-11T08:00:00+01:00' });

    expect(screen.queryByText('48-hour collection')).toBeNull();
  });
});
