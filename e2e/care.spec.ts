import { getDocumentProxy } from 'unpdf';
import { captureDownload, extractPdfText } from './helpers/files';
import { expect, test } from './helpers/fixtures';
import { openPreview } from './helpers/openPreview';

async function openEmergencyCard(app) {
  await openPreview(app.page, { scenario: 'child' });
  await app.pressControl('Settings');
  await app.pressControl('Emergency card');
}

async function downloadCard(app) {
  await app.pressControl('One-page PDF');
  return captureDownload(app.page, () => app.pressControl('Share'));
}

async function countPages({ buffer }) {
  return (await getDocumentProxy(new Uint8Array(buffer))).numPages;
}

test("the emergency card's PDF names the central line", async ({ app }) => {
  await openEmergencyCard(app);

  expect(await extractPdfText(await downloadCard(app))).toContain(
    'Home parenteral nutrition, through a central line',
  );
});

test('an emergency card with full fields fits on one page', async ({ app }) => {
  await openEmergencyCard(app);
  await app.pressControl('Edit emergency card');
  await app.fillField('Team’s instructions', 'Call the ward. '.repeat(100));
  for (const label of [
    'Diagnosis',
    'Allergies',
    'Bowel anatomy',
    'Line and tube',
  ]) {
    await app.fillField(label, 'Tunnelled '.repeat(40));
  }
  await app.pressControl('Save');

  expect(await countPages(await downloadCard(app))).toBe(1);
});
