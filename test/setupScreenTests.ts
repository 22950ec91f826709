import 'react-native-gesture-handler/jestSetup';
// Loading Testing Library reinstalls fake timers without their options, so it must load first.
import '@testing-library/react-native';
import { format } from 'node:util';
import { Modal } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// Tests run as iOS, whose `onDismiss` event React Native's mock omits.
Modal.prototype.componentDidUpdate = function (previousProps) {
  if (previousProps.visible && !this.props.visible) {
    this.props.onDismiss?.();
  }
};

// Animations and toasts run on fake timers, so a slow machine changes no result.
jest.useFakeTimers({
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
});

let consoleMessages = [];

beforeEach(() => {
  jest.clearAllTimers();
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `The test logged a warning or an error:\n${consoleMessages.join('\n\n')}`,
    );
  }
});
