import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildIntakeOutput,
  buildQolEntry,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  advanceTimers,
  pickDate,
  pressButton,
  pressRadio,
  pressSwitch,
  typeText,
} from '../../../test/userActions';

async function openReportScreen(records = {}) {
  const app = await renderApp(records);
  await pressButton('Report');
  return app;
}

async function chooseRange(from, to) {
  await pressRadio('Custom');
  await pickDate('From', from);
  await pickDate('To', to);
}

describe('period', () => {
  it('defaults to 30 days, today included', async () => {
    await openReportScreen({ intakeOutputs: [buildIntakeOutput()] });

    expect(
      screen.getByText('12 January to 10 February · entries on 1 day'),
    ).toBeOnTheScreen();
  });

  it('can start at the last appointment', async () => {
    await openReportScreen({
      events: [buildEvent({ kind: 'appointment', at: '2026-12-15T10:00' })],
    });

    await pressRadio('Since last appointment');

    expect(
      screen.getByText('15 Dec 2026 to 10 Feb 2027 · no entries'),
    ).toBeOnTheScreen();
  });

  it('does not offer the last appointment when there is none', async () => {
    await openReportScreen();

    expect(
      screen.queryByRole('radio', { name: 'Since last appointment' }),
    ).toBeNull();
  });

  it.each([
    ['2026-01-01', '2027-01-02', 'Choose a period of 366 days or fewer'],
    ['2027-02-07', '2027-02-01', 'The end date is before the start date'],
  ])('refuses %s to %s with its reason', async (from, to, expectedError) => {
    const { pdfConverter } = await openReportScreen();
    await chooseRange(from, to);

    await pressButton('Create PDF');

    expect(
      screen.getByRole('alert', { name: expectedError }),
    ).toBeOnTheScreen();
    expect(pdfConverter.requests).toEqual([]);
  });
});

describe('content', () => {
  it('leaves photos out by default', async () => {
    await openReportScreen();

    expect(
      screen.getByRole('switch', { name: 'Photos (0)' }),
    ).not.toBeChecked();
  });

  it('omits a section that is switched off', async () => {
    const { pdfConverter } = await openReportScreen({
      intakeOutputs: [buildIntakeOutput()],
      qolEntries: [buildQolEntry()],
    });
    await pressSwitch('Quality of life');

    await pressButton('Create PDF');

    expect(pdfConverter.requests[0].html).not.toContain('Quality of life');
  });

  it('requires a section that has records of its own', async () => {
    await openReportScreen();
    for (const name of [
      'Nutrition',
      'Drinks and output',
      'Quality of life',
      'Parameters',
      'Treatments',
    ]) {
      await pressSwitch(name);
    }

    await pressButton('Create PDF');

    expect(
      screen.getByRole('alert', { name: /Switch on at least one/ }),
    ).toBeOnTheScreen();
  });

  it('asks before discarding typed questions', async () => {
    await openReportScreen();
    await typeText('Questions for my team', 'One more night off?');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a converter that never settles', () => {
  async function startConversion() {
    const app = await openReportScreen();
    app.pdfConverter.behavior = 'hang';
    await typeText('Questions for my team', 'One more night off?');
    await pressButton('Create PDF');
    return app;
  }

  it('shows progress', async () => {
    await startConversion();

    expect(
      screen.getByRole('progressbar', { name: 'Creating your report…' }),
    ).toBeOnTheScreen();
  });

  it('is called once when Create is tapped twice', async () => {
    const { pdfConverter } = await startConversion();

    await pressButton('Create PDF');
    await advanceTimers(45_000);

    expect(pdfConverter.requests).toHaveLength(1);
  });

  it('times out with an error', async () => {
    await startConversion();

    await advanceTimers(45_000);

    expect(screen.getByText('The PDF could not be created')).toBeOnTheScreen();
  });

  it('stores no report', async () => {
    const { services } = await startConversion();

    await advanceTimers(45_000);

    expect(await services.reports.listReports()).toEqual([]);
  });

  it('is retried with the same questions', async () => {
    const { pdfConverter } = await startConversion();
    await advanceTimers(45_000);
    pdfConverter.behavior = 'succeed';

    await pressButton('Retry');

    expect(pdfConverter.requests[1].html).toContain('One more night off?');
  });

  it('opens the report after a successful retry', async () => {
    const { pdfConverter } = await startConversion();
    await advanceTimers(45_000);
    pdfConverter.behavior = 'succeed';

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });
});

describe('a created report', () => {
  async function createReport() {
    const app = await openReportScreen();
    await pressButton('Create PDF');
    return app;
  }

  it('is saved under a name that gives its range', async () => {
    const { sharing } = await createReport();

    await pressButton('Save');

    expect(sharing.savedFiles).toMatchObject([
      {
        fileName: 'steadyline-report-2027-01-12_2027-02-10.pdf',
        mimeType: 'application/pdf',
      },
    ]);
  });

  it('is not announced as saved when the dialog is cancelled', async () => {
    const { sharing } = await createReport();
    sharing.saveResult = 'cancelled';

    await pressButton('Save');

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('can be shared again after a restart', async () => {
    const app = await createReport();
    await app.restartApp();
    await pressButton('Report');

    await pressButton('12 Jan 2027 to 10 Feb 2027');
    await pressButton('Share');

    expect(app.sharing.sharedFiles).toHaveLength(1);
  });

  it('is removed from the past reports when it is deleted', async () => {
    await createReport();

    await pressButton('Delete report');
    await pressButton('Delete');

    expect(
      screen.getByRole('button', { name: 'Create PDF' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Past reports')).toBeNull();
  });
});

it.each([
  ['Daily totals', 'steadyline-daily-totals-2027-02-04_2027-02-10.csv'],
  ['All entries', 'steadyline-all-entries-2027-02-04_2027-02-10.csv'],
])('shares "%s" for the selected period as CSV', async (name, fileName) => {
  const { sharing } = await openReportScreen();
  await pressRadio('7 days');

  await pressButton('Export CSV');
  await pressRadio(name);
  await pressButton('Share');

  expect(sharing.sharedFiles).toMatchObject([
    { fileName, mimeType: 'text/csv' },
  ]);
});
