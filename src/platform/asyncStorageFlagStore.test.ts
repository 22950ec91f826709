import { asyncStorageFlagStore } from './asyncStorageFlagStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

it('returns a stored flag', async () => {
  await asyncStorageFlagStore.setFlag('theme', 'dark');

  expect(await asyncStorageFlagStore.getFlag('theme')).toBe('dark');
});

it('returns null after the flags are cleared', async () => {
  await asyncStorageFlagStore.setFlag('theme', 'dark');

  await asyncStorageFlagStore.clearFlags();

  expect(await asyncStorageFlagStore.getFlag('theme')).toBeNull();
});
