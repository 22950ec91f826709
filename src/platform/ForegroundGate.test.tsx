import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { ForegroundGate } from './ForegroundGate';

function renderGate(appState) {
  AppState.currentState = appState;
  render(
    <ForegroundGate>
      <Text>Today</Text>
    </ForegroundGate>,
  );
}

function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = appState;
  act(() => listener(appState));
}

it.each(['active', 'inactive', 'unknown'])(
  'mounts its children on a launch in the %s state',
  appState => {
    renderGate(appState);

    expect(screen.getByText('Today')).toBeOnTheScreen();
  },
);

it('mounts nothing on a background launch', () => {
  renderGate('background');

  expect(screen.queryByText('Today')).toBeNull();
});

it('mounts its children when the user opens the app later', () => {
  renderGate('background');

  changeAppState('active');

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

it('keeps its children mounted in the background', () => {
  renderGate('active');

  changeAppState('background');

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
