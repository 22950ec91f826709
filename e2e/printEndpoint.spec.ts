import { PRINT_ENDPOINT } from '../dev/server/printEndpoint.mts';
import { extractPdfText } from './helpers/files';
import { expect, test } from './helpers/fixtures';

const data = {
  html: '<p>No data recorded</p>',
  pageWidthPt: 595,
  pageHeightPt: 842,
};

test('prints HTML to a PDF', async ({ request, baseURL }) => {
  const response = await request.post(PRINT_ENDPOINT, {
    data,
    headers: { Origin: baseURL! },
  });

  const text = await extractPdfText({
    name: 'report.pdf',
    buffer: await response.body(),
  });

  expect(text).toBe('No data recorded');
});

test('refuses a request without the preview as its origin', async ({
  request,
}) => {
  const response = await request.post(PRINT_ENDPOINT, {
    data,
    headers: { Origin: 'null' },
  });

  expect(response.status()).toBe(403);
});
