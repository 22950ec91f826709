import { createFakeDependencies } from '../../test/fakes/createFakeDependencies';
import { createPdfService } from './pdf.service';

function createFixture() {
  const fakes = createFakeDependencies();
  return { ...fakes, pdf: createPdfService(fakes) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('convertHtml', () => {
  it.each([
    ['FR', 595, 842],
    ['US', 612, 792],
    ['CA', 612, 792],
  ])(
    'uses the paper size of %s',
    async (countryCode, pageWidthPt, pageHeightPt) => {
      const { pdf, pdfConverter, localeSettings } = createFixture();
      localeSettings.countryCode = countryCode;

      await pdf.convertHtml('report');

      expect(pdfConverter.requests).toMatchObject([
        { pageWidthPt, pageHeightPt },
      ]);
    },
  );

  it('rejects an empty file', async () => {
    const { pdf, pdfConverter } = createFixture();
    pdfConverter.behavior = 'writeEmptyFile';

    await expect(pdf.convertHtml('report')).rejects.toThrow('empty file');
  });

  it('starts a second conversion only after the first has timed out', async () => {
    const { pdf, pdfConverter } = createFixture();
    pdfConverter.behavior = 'hang';
    const results = Promise.allSettled([
      pdf.convertHtml('first'),
      pdf.convertHtml('second'),
    ]);

    await jest.advanceTimersByTimeAsync(44_999);
    expect(pdfConverter.requests).toHaveLength(1);
    pdfConverter.behavior = 'succeed';
    await jest.advanceTimersByTimeAsync(1);

    expect(await results).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
    ]);
  });
});

describe('exportHtml', () => {
  it('replaces an earlier export of the same name', async () => {
    const { pdf, fileSystem } = createFixture();
    await pdf.exportHtml('first', 'card.pdf');

    const { path } = await pdf.exportHtml('second', 'card.pdf');

    expect(await fileSystem.readText(path)).toBe('%PDF\nsecond');
  });
});
