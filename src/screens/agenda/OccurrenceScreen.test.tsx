import { screen } from '@testing-library/react-native';
import { listStatuses } from '../../../test/agenda/reminderDriver';
import { buildEvent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pickTime, pressButton } from '../../../test/userActions';

const series = buildEvent({
  at: '2027-02-03T20:00',
  repeat: 'weekly',
  endDate: '2027-02-17',
  notes: 'Left lumen',
});

/** Opens the second of three weekly occurrences, from Today. */
async function openOccurrence() {
  const app = await renderApp({
    now: '2027-02-10T10:00:00+01:00',
    events: [series],
  });
  await pressButton('Line lock');
  return app;
}

const listRemaining = app => listStatuses(app, '2027-02-10', '2027-02-17');

it('shows the notes', async () => {
  await openOccurrence();

  expect(screen.getByText('Left lumen')).toBeVisible();
});

it.each([
  ['Mark as done', 'done'],
  ['Skip this one', 'skipped'],
])('applies "%s" to this occurrence only', async (label, expectedStatus) => {
  const app = await openOccurrence();

  await pressButton(label);

  expect(await listRemaining(app)).toEqual([
    `2027-02-10T20:00 ${expectedStatus}`,
    '2027-02-17T20:00 planned',
  ]);
});

it('restores a skipped occurrence', async () => {
  await openOccurrence();
  await pressButton('Skip this one');

  await pressButton('Put this one back');

  expect(screen.getByText('Planned')).toBeVisible();
});

it('edits the series from this occurrence onward', async () => {
  const app = await openOccurrence();

  await pressButton('Edit');
  await pickTime('Time', '21:15');
  await pressButton('Save');

  expect(await listStatuses(app, '2027-02-01', '2027-02-28')).toEqual([
    '2027-02-03T20:00 missed',
    '2027-02-10T21:15 planned',
    '2027-02-17T21:15 planned',
  ]);
});

it('deletes the rest of the series after a confirmation', async () => {
  const app = await openOccurrence();

  await pressButton('Delete');
  await pressButton('Delete them');

  expect(await listRemaining(app)).toEqual([]);
});

it('keeps the series when the confirmation is cancelled', async () => {
  const app = await openOccurrence();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await listRemaining(app)).toHaveLength(2);
});

it('undoes a deletion', async () => {
  const app = await openOccurrence();
  await pressButton('Delete');
  await pressButton('Delete them');

  await pressButton('Undo');

  expect(await listRemaining(app)).toHaveLength(2);
});
