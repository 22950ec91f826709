import { generatePDF } from 'react-native-html-to-pdf';
import { htmlPdfConverter } from './htmlPdfConverter';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/caches/PDF_1.pdf' })),
}));

const request = {
  html: '<p>Report</p>',
  pageWidthPt: 595,
  pageHeightPt: 842,
  marginPt: 36,
};

it('requests white pages of the given size, with no output directory', async () => {
  await htmlPdfConverter.convertHtml(request);

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

it('returns the path of the PDF', async () => {
  expect(await htmlPdfConverter.convertHtml(request)).toBe('/caches/PDF_1.pdf');
});

it('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValueOnce(new Error('timed out'));

  await expect(htmlPdfConverter.convertHtml(request)).rejects.toThrow(
    'timed out',
  );
});
