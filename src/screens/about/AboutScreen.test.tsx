import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About');
});

it('shows the version from package.json', () => {
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('says that the app gives no medical advice', () => {
  expect(screen.getByText('A diary, not medical advice')).toBeOnTheScreen();
});

it('says that the diary stays on the phone', () => {
  expect(screen.getByText(/no account, no server/)).toBeOnTheScreen();
});

it('credits the author of a native library', async () => {
  await pressButton('Apache License 2.0');

  expect(screen.getByText(/Cave Rock Software/)).toBeOnTheScreen();
});

it('shows the licence text of Literata', async () => {
  await pressButton('Literata');
  await pressButton('Licence text');

  expect(screen.getByText(/goals of the Open Font License/)).toBeOnTheScreen();
});
