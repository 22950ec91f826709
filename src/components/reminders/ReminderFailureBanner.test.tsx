import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

const BANNER_TITLE = 'Some reminders could not be set';

function launchWithFailure() {
  return renderApp({
    events: [buildEvent({ at: '2027-02-11T20:00', reminderMin: 0 })],
    prepareFakes({ reminders }) {
      jest
        .spyOn(reminders, 'scheduleReminder')
        .mockRejectedValueOnce(new Error('Alarm limit reached'));
    },
  });
}

it.each(['Today', 'Agenda'])('shows a scheduling failure on %s', async tab => {
  await launchWithFailure();

  await openTab(tab);

  expect(screen.getByText(BANNER_TITLE)).toBeVisible();
});

it('disappears after a successful retry', async () => {
  await launchWithFailure();
  await openTab('Agenda');

  await pressButton('Retry');

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});
