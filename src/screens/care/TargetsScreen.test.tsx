import { buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/userActions';

async function saveUrineTarget(profileFields, text) {
  const { services } = await renderApp({
    profile: buildProfile(profileFields),
  });
  await pressButton('Settings');
  await pressButton('Targets');
  await typeText('Minimum urine a day', text);
  await pressButton('Save');
  return services.profile.findProfile();
}

it('stores only the target that was typed', async () => {
  expect(await saveUrineTarget({}, '1 000')).toMatchObject({
    minUrineMl: 1000,
    maxStoolMl: null,
    maxOtherDrinksMl: null,
  });
});

it('removes a target whose field is emptied', async () => {
  expect(
    (await saveUrineTarget({ minUrineMl: 800 }, '')).minUrineMl,
  ).toBeNull();
});
