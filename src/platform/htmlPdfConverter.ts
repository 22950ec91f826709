import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfConverter } from '../types/files.type';

// The library's default on iOS is beige.
const PAGE_COLOR = '#FFFFFF';

export const htmlPdfConverter: PdfConverter = {
  async convertHtml({ html, pageWidthPt, pageHeightPt, marginPt }) {
    // No `directory` option: with it, Android writes to external storage.
    const { filePath } = await generatePDF({
      html,
      width: pageWidthPt,
      height: pageHeightPt,
      padding: marginPt,
      bgColor: PAGE_COLOR,
      shouldPrintBackgrounds: true,
    });
    return filePath;
  },
};
