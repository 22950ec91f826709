import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab, pressButton, typeText } from '../userActions';

it('acceptance check 9: saves the event and shows a banner when notifications are denied', async () => {
  await renderApp({
    prepareFakes({ reminders }) {
      reminders.permissionStatus.notifications = 'undetermined';
      reminders.promptResponse = 'denied';
    },
  });

  await openTab('Agenda');
  await pressButton('Add event');
  await typeText('Title', 'Nutrition clinic');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Nutrition clinic' }),
  ).toBeVisible();
  expect(screen.getByText('Reminders are off')).toBeVisible();
});
