import { createFakeDependencies } from '../../test/fakes/createFakeDependencies';
import { createPreferencesService } from './preferences.service';

let dependencies;
let service;

beforeEach(async () => {
  dependencies = createFakeDependencies().dependencies;
  service = await createPreferencesService(dependencies);
});

it('keeps both of two concurrent changes after a restart', async () => {
  await Promise.all([
    service.updatePreferences({ theme: 'dark' }),
    service.updatePreferences({ language: 'fr' }),
  ]);

  const restartedService = await createPreferencesService(dependencies);
  expect(restartedService.getPreferences()).toMatchObject({
    theme: 'dark',
    language: 'fr',
  });
});

it('keeps the previous value when the write fails', async () => {
  jest
    .spyOn(dependencies.flagStore, 'setFlag')
    .mockRejectedValue(new Error('Storage is full'));

  await expect(service.updatePreferences({ theme: 'dark' })).rejects.toThrow(
    'Storage is full',
  );
  expect(service.getPreferences().theme).toBe('system');
});

it('starts with the defaults when the stored JSON is damaged', async () => {
  await dependencies.flagStore.setFlag('preferences', '{"theme":');

  const restartedService = await createPreferencesService(dependencies);
  expect(restartedService.getPreferences().theme).toBe('system');
});

it('keeps the app lock when another stored value is invalid', async () => {
  await dependencies.flagStore.setFlag(
    'preferences',
    '{"language":"xx","isAppLockEnabled":true}',
  );

  const restartedService = await createPreferencesService(dependencies);
  expect(restartedService.getPreferences().isAppLockEnabled).toBe(true);
});

it('clears the flags of other modules on reset', async () => {
  await dependencies.flagStore.setFlag('otherFlag', 'true');
  await service.resetPreferences();

  expect(await dependencies.flagStore.getFlag('otherFlag')).toBeNull();
});

it('translates into the chosen language', async () => {
  await service.updatePreferences({ language: 'fr' });

  expect(service.getLocalization().t('common.save')).toBe('Enregistrer');
});
