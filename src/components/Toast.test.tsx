import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreens } from '../../test/renderScreens';
import {
  advanceTimers,
  pressButton,
  waitForIdle,
} from '../../test/userActions';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { Screen } from './Screen';

async function showUndoToast(undo = async () => {}) {
  function ActionScreen() {
    const action = useAction(async () => ({ message: 'Drink added', undo }));
    return <Screen footer={<Button label="Add" onPress={action.run} />} />;
  }
  const app = await renderScreens({ ActionScreen });
  await pressButton('Add');
  return app;
}

it('announces the message to screen readers', async () => {
  const { system } = await showUndoToast();

  expect(system.announcements).toEqual(['Drink added']);
});

it('undoes once for a double tap', async () => {
  const undo = jest.fn(async () => {});
  await showUndoToast(undo);
  const undoButton = screen.getByRole('button', { name: 'Undo' });
  fireEvent.press(undoButton);
  fireEvent.press(undoButton);
  await waitForIdle();

  expect(undo).toHaveBeenCalledTimes(1);
});

it('offers Undo again after it fails', async () => {
  const undo = jest
    .fn()
    .mockRejectedValueOnce(new Error('Simulated write failure'));
  await showUndoToast(undo);
  await pressButton('Undo');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That did not work. Please try again.',
  );

  await pressButton('Undo');
  expect(screen.getByText('Undone')).toBeOnTheScreen();
});

it('hides after ten seconds', async () => {
  await showUndoToast();
  await advanceTimers(10_000);

  expect(screen.queryByText('Drink added')).toBeNull();
});

it('stays for the longer timeout of an accessibility setting', async () => {
  const { system } = await showUndoToast();
  jest.spyOn(system, 'getAccessibleTimeoutMs').mockResolvedValue(30_000);
  await pressButton('Add');
  await advanceTimers(20_000);

  expect(screen.getByText('Drink added')).toBeOnTheScreen();
});

it('hides when its message is tapped', async () => {
  await showUndoToast();
  fireEvent.press(screen.getByText('Drink added'));

  expect(screen.queryByText('Drink added')).toBeNull();
});
