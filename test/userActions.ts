import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const IDLE_STEP_COUNT = 6;
const IDLE_STEP_MS = 80;

const appStateListeners = new Set();

/** Advances the timers, but not the fake clock that the app reads the time from. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes queries and animations. React renders between the steps, which can start more of them. */
export async function waitForIdle() {
  for (let step = 0; step < IDLE_STEP_COUNT; step++) {
    await advanceTimers(IDLE_STEP_MS);
  }
}

/** `name` matches the control's label, or any one text inside it. */
async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

export const pressButton = name => pressControl('button', name);
export const pressCheckbox = name => pressControl('checkbox', name);
export const pressRadio = name => pressControl('radio', name);
export const pressSwitch = name => pressControl('switch', name);

/** The tab bar follows the screen, which may have a control of the same name. */
export async function openTab(name) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await waitForIdle();
}

/** Replaces the text of the field. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label.replace(/[()?.+]/g, '\\$&')}, `));
  await typeText(`${label} picker`, value);
  await pressButton(/^(Done|Terminé)$/);
}

export const pickDate = (label, date) => pickValue(label, date);
export const pickTime = (label, time) => pickValue(label, time);

/** Makes React Native's AppState mock keep its listeners, for `setAppState`. */
export function resetAppState() {
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventType, listener) => {
    if (eventType === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(state)),
  );
  await waitForIdle();
}

export async function foregroundApp() {
  await setAppState('background');
  await setAppState('active');
}
