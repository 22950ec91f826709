import { screen } from '@testing-library/react-native';
import { buildParameter } from '../builders';
import { renderApp } from '../renderApp';
import { parseReport } from '../report/buildReport';
import { pressButton, typeText } from '../userActions';

describe('acceptance check 10: a weight of 48 kg with bounds of 50–70 kg', () => {
  async function logLowWeight() {
    const app = await renderApp({
      parameters: [buildParameter({ low: 50, high: 70 })],
    });
    await pressButton('Add a value: Weight');
    await typeText('Value', '48');
    await pressButton('Save');
    return app;
  }

  it('is flagged in red', async () => {
    await logLowWeight();

    expect(screen.getAllByText('Low')[0]).toHaveStyle({ color: '#b91c1c' });
  });

  it('is listed in the next report', async () => {
    const { pdfConverter } = await logLowWeight();

    await pressButton('Report');
    await pressButton('Create PDF');

    expect(parseReport(pdfConverter.requests[0].html).rows).toContain(
      'Wed 10 Feb | ▼ Weight 48 kg | Low · Range 50–70 kg',
    );
  });
});
