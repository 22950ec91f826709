import type { PdfRequest } from '../../types/files.type';

export type PageFormat = Omit<PdfRequest, 'html'>;

export type ContentSize = { widthPx: number; heightPx: number };

const PX_PER_PT = 96 / 72;

const A4: PageFormat = { pageWidthPt: 595, pageHeightPt: 842, marginPt: 36 };
const LETTER: PageFormat = {
  pageWidthPt: 612,
  pageHeightPt: 792,
  marginPt: 36,
};

const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

export function getPageFormat(countryCode: string): PageFormat {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER : A4;
}

/** Returns the area inside the margins, in CSS pixels. */
export function getContentSize({
  pageWidthPt,
  pageHeightPt,
  marginPt,
}: PageFormat): ContentSize {
  return {
    widthPx: Math.floor((pageWidthPt - 2 * marginPt) * PX_PER_PT),
    heightPx: Math.floor((pageHeightPt - 2 * marginPt) * PX_PER_PT),
  };
}
