import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import {
  buildIntakeOutput,
  buildParameter,
  buildPrescription,
} from '../builders';
import { renderApp } from '../renderApp';
import { selectRatings } from '../today/todayDriver';
import { openTab, pressButton, pressSwitch, typeText } from '../userActions';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const accessNetwork = jest.fn(() => {
  throw new Error('Network access in airplane mode');
});

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

describe('acceptance check 12: in airplane mode, the app', () => {
  let app;

  beforeEach(async () => {
    NETWORK_API_NAMES.forEach(name => (globalThis[name] = accessNetwork));
    onlineManager.setOnline(false);
    app = await renderApp({
      prescriptions: [buildPrescription()],
      parameters: [buildParameter()],
      intakeOutputs: [buildIntakeOutput({ kind: 'urine', volumeMl: 400 })],
    });
  });

  afterEach(() => {
    expect(accessNetwork).not.toHaveBeenCalled();
  });

  it('adds a drink', async () => {
    await pressButton(/Quick add.*Water/);

    expect(screen.getByText('250 mL drink added')).toBeOnTheScreen();
  });

  it('times an infusion', async () => {
    await pressButtons(
      'Start: Lipid bag',
      'Finish infusion: Lipid bag',
      'Save',
    );

    expect(screen.getByText('Lipid bag: 2,000 mL recorded')).toBeOnTheScreen();
  });

  it('ends a prescription', async () => {
    await pressButtons(
      'Settings',
      'Prescriptions',
      /Lipid bag/,
      'End this prescription',
      'End',
    );

    expect(screen.getByText('Prescription ended')).toBeOnTheScreen();
  });

  it('rates the day', async () => {
    await pressButton('Rate your day');
    await selectRatings({
      Fatigue: 3,
      Pain: 3,
      Sleep: 3,
      Mood: 3,
      'Social activity': 3,
    });
    await pressButton('Save');

    expect(screen.getByText(/^Score of 50 saved/)).toBeOnTheScreen();
  });

  it('records a parameter value', async () => {
    await pressButton('Add a value: Weight');
    await typeText('Value', '52');
    await pressButton('Save');

    expect(await app.services.profile.findLatestWeightKg()).toBe(52);
  });

  it('schedules a reminder', async () => {
    await openTab('Agenda');
    await pressButton('Add event');
    await typeText('Title', 'Nutrition clinic');
    await pressButton('Save');

    expect(app.reminders.pendingTriggers).toMatchObject([
      { title: 'Nutrition clinic' },
    ]);
  });

  it('draws a chart', async () => {
    await openTab('Charts');

    expect(screen.getByText('Day by day')).toBeOnTheScreen();
  });

  it('saves a photo', async () => {
    await openTab('Photos');
    await pressButtons('Take a photo', 'Take photo', 'Save');

    expect(screen.getByText('Photo saved')).toBeOnTheScreen();
  });

  it.each([
    ['a report', ['Report', 'Create PDF', 'Share'], 'application/pdf'],
    ['a CSV file', ['Report', 'Export CSV', 'Share'], 'text/csv'],
    [
      'the emergency card',
      ['Settings', 'Emergency card', 'One-page PDF', 'Share'],
      'application/pdf',
    ],
  ])('shares %s', async (_label, buttonNames, mimeType) => {
    await pressButtons(...buttonNames);

    expect(app.sharing.sharedFiles).toMatchObject([{ mimeType }]);
  });

  it('starts a collection', async () => {
    await pressButtons('Settings', 'Collection', 'Start a collection', 'Start');

    expect(screen.getByText('Collection started')).toBeOnTheScreen();
  });

  it('opens the guide', async () => {
    await pressButtons('Settings', 'Guide', 'Stoma');

    expect(screen.getByText(/^An opening on the belly/)).toBeOnTheScreen();
  });

  it('turns the app lock on', async () => {
    await pressButton('Settings');
    await pressSwitch('App lock');

    expect(screen.getByText('App lock is on')).toBeOnTheScreen();
  });

  it('restores the backup that it saved', async () => {
    await pressButtons('Settings', 'Backup', 'Save a backup');
    app.documentPicker.selectedFile = app.sharing.savedFiles[0];
    await pressButtons('Restore a backup', 'Choose a file', 'Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('erases all data', async () => {
    await pressButtons(
      'Settings',
      'Erase all data',
      'Erase all data',
      'Erase everything',
    );

    expect(screen.getByText('Get started')).toBeOnTheScreen();
  });
});
