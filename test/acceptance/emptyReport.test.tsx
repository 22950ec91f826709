import { renderApp } from '../renderApp';
import { parseReport } from '../report/buildReport';
import { pressButton, pressRadio } from '../userActions';

it('acceptance check 11: a report for 30 days with no data says "No data recorded"', async () => {
  const { sharing } = await renderApp();

  await pressButton('Report');
  await pressRadio('30 days');
  await pressButton('Create PDF');
  await pressButton('Share');

  const { text } = parseReport(
    Buffer.from(sharing.sharedFiles[0].bytes).toString(),
  );
  expect(text).toContain('30 days Sam No data recorded');
});
