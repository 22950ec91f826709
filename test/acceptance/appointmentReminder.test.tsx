import { deliverTriggersAt } from '../agenda/reminderDriver';
import { renderApp } from '../renderApp';
import {
  openTab,
  pickTime,
  pressButton,
  pressRadio,
  typeText,
} from '../userActions';

it('acceptance check 6: notifies 5 minutes before an appointment that is 10 minutes ahead', async () => {
  const app = await renderApp({ now: '2027-02-10T10:00:00+01:00' });

  await openTab('Agenda');
  await pressButton('Add event');
  await typeText('Title', 'Nutrition clinic');
  await pickTime('Time', '10:10');
  await pressRadio('5 min before');
  await pressButton('Save');

  expect(deliverTriggersAt(app, '2027-02-10T10:04:59+01:00')).toEqual([]);
  expect(deliverTriggersAt(app, '2027-02-10T10:05:00+01:00')).toMatchObject([
    { title: 'Nutrition clinic', body: 'Today at 10:10' },
  ]);
});
