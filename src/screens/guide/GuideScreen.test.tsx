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

it('finds a topic by a word in its text, ignoring case and accents', async () => {
  await searchGuide(' JÉJUNOSTOMY ');

  expect(screen.getByRole('button', { expanded: false })).toHaveTextContent(
    /Stoma/,
  );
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
