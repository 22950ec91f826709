import { deliverTriggersAt, listPendingTimes } from '../agenda/reminderDriver';
import { buildEvent } from '../builders';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

it('acceptance check 7: sends no notification for an event deleted before its reminder', async () => {
  const app = await renderApp({
    now: '2027-02-10T10:00:00+01:00',
    events: [
      buildEvent({
        title: 'Line lock',
        at: '2027-02-10T20:00',
        reminderMin: 30,
      }),
    ],
  });
  expect(listPendingTimes(app)).toEqual(['2027-02-10T18:30Z']);

  await openTab('Agenda');
  await pressButton('Line lock');
  await pressButton('Delete');

  expect(deliverTriggersAt(app, '2027-02-10T20:00:00+01:00')).toEqual([]);
});
