import { screen } from '@testing-library/react-native';
import { buildIntakeOutput } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/userActions';

async function searchGuide(searchText) {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Guide');
  await typeText('Search the guide', searchText);
}

it('opens the only topic that matches', async () => {
  await searchGuide('jejunostomy');

  expect(screen.getByText(/^An opening on the belly/)).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await searchGuide('xylophone');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it("opens on the balance topic from Today's figure", async () => {
  await renderApp({ intakeOutputs: [buildIntakeOutput()] });
  await pressButton(/Fluid balance/);

  expect(
    screen.getByText(/^What went in minus what came out/),
  ).toBeOnTheScreen();
});
