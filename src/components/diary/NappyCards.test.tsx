import { screen } from '@testing-library/react-native';
import { buildIntakeOutput, buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { getCard, openEntry } from '../../../test/today/todayDriver';
import { pressButton, pressRadio, typeText } from '../../../test/userActions';

const profile = buildProfile({
  enabledCategories: ['urine', 'stool', 'nappy'],
  nappyDryWeightG: 25,
});

describe('a mixed nappy with a dry weight of 25 g', () => {
  beforeEach(async () => {
    await renderApp({ profile });
    await pressButton('Add a nappy');
    await pressRadio('Mixed');
  });

  it('previews the volume of 145 g', async () => {
    await typeText('Used nappy', '145');

    expect(screen.getByText('Counts as 120 mL')).toBeOnTheScreen();
  });

  it('counts 145 g as 120 mL out, once', async () => {
    await typeText('Used nappy', '145');
    await pressButton('Save');

    expect(
      screen.getByLabelText('Out 120 mL, Nappies 120 mL'),
    ).toBeOnTheScreen();
  });

  it('refuses 24 g with a field error', async () => {
    await typeText('Used nappy', '24');
    await pressButton('Save');

    expect(
      screen.getByText('This is lighter than the dry nappy'),
    ).toBeOnTheScreen();
  });

  it('loses that error once the dry weight is corrected', async () => {
    await typeText('Used nappy', '24');
    await pressButton('Save');
    await typeText('Dry nappy', '20');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is counted without a volume when it was not weighed', async () => {
    await pressButton('Save');

    expect(getCard('Nappies')).toHaveTextContent(/1 recorded/);
  });

  it('remembers a changed dry weight', async () => {
    await typeText('Dry nappy', '31');
    await pressButton('Save');
    await pressButton('Nappies');

    expect(screen.getByLabelText('Dry nappy')).toHaveDisplayValue('31');
  });
});

it('keeps the remembered dry weight when an older nappy is edited', async () => {
  await renderApp({
    profile,
    intakeOutputs: [
      buildIntakeOutput({
        kind: 'nappy',
        nappyContent: 'wet',
        volumeMl: 100,
        nappyWeightG: 118,
        nappyDryWeightG: 18,
      }),
    ],
  });
  await openEntry('Wet nappy');
  await typeText('Used nappy', '128');
  await pressButton('Save');
  await pressButton('Nappies');

  expect(screen.getByLabelText('Dry nappy')).toHaveDisplayValue('25');
});
