import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderScreens } from '../../../test/renderScreens';
import { FormScreen } from './FormScreen';

async function renderFailedForm(keyboardState) {
  useKeyboardState.mockImplementation(selectState =>
    selectState(keyboardState),
  );
  const form = { hasSaveFailed: true, submitCount: 1 };
  await renderScreens({
    FailedForm: () => <FormScreen title="Profile" form={form} />,
  });
}

it('shows a failed save above the buttons', async () => {
  await renderFailedForm({ isVisible: false });

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
});

it('hides a failed save while the keyboard is open', async () => {
  await renderFailedForm({ isVisible: true });

  expect(screen.queryByText(/Could not save/)).toBeNull();
});
