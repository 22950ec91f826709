import { screen } from '@testing-library/react-native';
import { buildPrescription, buildProfile } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/userActions';

async function openEmergencyCard(profileFields = {}, records = {}) {
  const app = await renderApp({
    profile: buildProfile(profileFields),
    ...records,
  });
  await pressButton('Settings');
  await pressButton('Emergency card');
  return app;
}

it('shows what the form saved', async () => {
  await openEmergencyCard();
  await pressButton('Fill in the card');
  await typeText('Allergies', 'Penicillin');
  await pressButton('Save');

  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
});

it('lists only the active prescriptions', async () => {
  await openEmergencyCard(
    {},
    {
      prescriptions: [
        buildPrescription(),
        buildPrescription({ volumeMl: 2500, endDate: '2027-02-05' }),
      ],
    },
  );

  expect(screen.getByText(/mL a day/)).toHaveTextContent(
    '2,000 mL a day · Every day',
  );
});

it("dials the team's number", async () => {
  const { system } = await openEmergencyCard({ teamPhone: '020 7946 0123' });
  await pressButton('Call my team');

  expect(system.dialedNumbers).toEqual(['02079460123']);
});

it('shows the number when the device cannot call', async () => {
  const { system } = await openEmergencyCard({ teamPhone: '020 7946 0123' });
  system.canDial = false;
  await pressButton('Call my team');

  expect(screen.getByText(/Dial 020 7946 0123/)).toBeOnTheScreen();
});

it('shares the card as a PDF', async () => {
  const { sharing } = await openEmergencyCard();
  await pressButton('One-page PDF');
  await pressButton('Share');

  expect(sharing.sharedFiles).toMatchObject([
    { fileName: 'Steadyline-emergency-card.pdf' },
  ]);
});

it('shows that the PDF is being created', async () => {
  const { pdfConverter } = await openEmergencyCard();
  pdfConverter.behavior = 'hang';
  await pressButton('One-page PDF');
  await pressButton('Share');

  expect(screen.getByRole('button', { name: 'One-page PDF' })).toBeBusy();
});
