import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useExitOnBackPress } from './useExitOnBackPress';

it('leaves the app instead of passing the back press to the navigator', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const exitSpy = jest.spyOn(BackHandler, 'exitApp');
  renderHook(useExitOnBackPress);
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(exitSpy).toHaveBeenCalledTimes(1);
});
