import { reloadAppAsync } from 'expo';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { systemActions } from './systemActions';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out', async () => {
  await systemActions.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

it('reloads the JavaScript runtime', async () => {
  await systemActions.reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('opens the app settings', async () => {
  await systemActions.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('dials a number without its spaces', async () => {
  await systemActions.dialPhoneNumber('+33 1\u00a099 00 12 34');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:%2B33199001234');
});

it('rejects on a device that cannot make calls', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(systemActions.dialPhoneNumber('0199001234')).rejects.toThrow(
    'Unable to open URL',
  );
});

it('plays a light impact', () => {
  systemActions.playHapticFeedback();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('queues an announcement', () => {
  systemActions.announceMessage('Saved');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Saved', { queue: true });
});

it('triples a timeout while a screen reader is on', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(
    async timeoutMs => timeoutMs,
  );

  expect(await systemActions.getAccessibleTimeoutMs(10_000)).toBe(30_000);
});

it("follows Android's time to take action", async () => {
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(120_000);

  expect(await systemActions.getAccessibleTimeoutMs(10_000)).toBe(120_000);
});
