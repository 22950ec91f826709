import { screen } from '@testing-library/react-native';
import { renderScreens } from '../../test/renderScreens';
import {
  foregroundApp,
  pressButton,
  waitForIdle,
} from '../../test/userActions';
import { AppText } from '../components/AppText';
import { QueryView } from '../components/QueryView';
import { useServiceQuery } from './useServiceQuery';

async function renderAliasQuery(options) {
  const loadProfile = jest.fn(services => services.profile.findProfile());
  function AliasScreen() {
    const query = useServiceQuery(['alias'], loadProfile, options);
    return (
      <QueryView query={query}>
        {profile => <AppText>{profile.alias}</AppText>}
      </QueryView>
    );
  }
  const app = await renderScreens({ Alias: AliasScreen, Other: () => null });

  async function changeAlias(alias) {
    await app.services.profile.updateProfile({ alias });
    await waitForIdle();
  }
  return { ...app, loadProfile, changeAlias };
}

it('reloads after a write', async () => {
  const { changeAlias } = await renderAliasQuery();
  await changeAlias('Alex');

  expect(screen.getByText('Alex')).toBeOnTheScreen();
});

it('does not reload while another screen has focus', async () => {
  const { changeAlias, openScreen, loadProfile } = await renderAliasQuery();
  await openScreen('Other');
  await changeAlias('Alex');

  expect(loadProfile).toHaveBeenCalledTimes(1);
});

it('shows a write from another screen after going back', async () => {
  const { changeAlias, openScreen } = await renderAliasQuery();
  await openScreen('Other');
  await changeAlias('Alex');
  await openScreen('Alias');

  expect(screen.getByText('Alex')).toBeOnTheScreen();
});

it('discards a slow first read that a write overtook', async () => {
  const loadAlias = jest
    .fn()
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 600, 'Sam')),
    )
    .mockResolvedValue('Alex');
  const AliasScreen = () => (
    <AppText>{useServiceQuery(['alias'], loadAlias).data}</AppText>
  );
  const { services } = await renderScreens({ AliasScreen });
  await services.profile.updateProfile({ alias: 'Alex' });
  await waitForIdle();

  expect(screen.getByText('Alex')).toBeOnTheScreen();
});

it('keeps a snapshot after a write', async () => {
  const { changeAlias } = await renderAliasQuery({ isSnapshot: true });
  await changeAlias('Alex');

  expect(screen.getByText('Sam')).toBeOnTheScreen();
});

it('hides the previous data after a failed reload, until Retry', async () => {
  const { loadProfile } = await renderAliasQuery();
  loadProfile.mockRejectedValueOnce(new Error('Simulated read failure'));
  await foregroundApp();
  expect(screen.queryByText('Sam')).toBeNull();

  await pressButton('Retry');
  expect(screen.getByText('Sam')).toBeOnTheScreen();
});
