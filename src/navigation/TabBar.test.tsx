import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { foregroundApp } from '../../test/userActions';

const events = [buildEvent({ at: '2027-02-10T20:00', reminderMin: 0 })];

it.each([
  ['denied', 'Reminders are off'],
  ['granted', undefined],
])(
  'with notifications %s, gives the Agenda tab the hint %p',
  async (status, expectedHint) => {
    const { reminders } = await renderApp({ events });
    reminders.permissionStatus.notifications = status;
    await foregroundApp();

    expect(screen.getByLabelText('Agenda').props.accessibilityHint).toBe(
      expectedHint,
    );
  },
);
