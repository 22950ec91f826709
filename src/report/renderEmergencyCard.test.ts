import { buildProfile } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

async function buildCardHtml(profileFields) {
  const { services, pdfConverter } = await createTestServices({
    profile: buildProfile(profileFields),
  });
  await services.emergencyCard.exportPdf(
    await services.emergencyCard.findCard(),
  );
  return pdfConverter.requests[0].html;
}

it('prints text that fits as typed', async () => {
  const html = await buildCardHtml({ teamInstructions: 'Stop\n<b>Call</b>' });

  expect(html).toContain('Stop\n&lt;b&gt;Call&lt;/b&gt;');
});

it('joins lines that would need a second page', async () => {
  const lines = Array(80).fill('Call the ward');

  const html = await buildCardHtml({ teamInstructions: lines.join('\n') });

  expect(html).toContain(lines.join(' • '));
});

it('shortens a diagnosis that would need a second page, and says so', async () => {
  const html = await buildCardHtml({
    diagnosis: 'Short bowel syndrome. '.repeat(227),
  });

  expect(html).toContain('… (the full text is in the app)');
});
