import { PRINT_COLORS } from '../document/renderDocument';

// Pagination computes heights from these values, so the stylesheet uses the same ones.
export const BODY_FONT_SIZE_PX = 11;
export const SMALL_FONT_SIZE_PX = 10;
export const AXIS_FONT_SIZE_PX = 9;
export const NAME_FONT_SIZE_PX = 16;
export const LINE_HEIGHT_PX = 14;
export const NAME_LINE_HEIGHT_PX = 22;
export const PAGE_HEADER_HEIGHT_PX = 22;
export const HEADING_HEIGHT_PX = 34;
export const BLOCK_GAP_PX = 6;
export const CELL_PADDING_PX = 4;
/** The vertical padding and the border of a table row. */
export const ROW_SPACING_PX = 5;
export const PHOTO_HEIGHT_PX = 236;
export const PHOTO_GAP_PX = 16;
/** Longer text is split, so that each part fits on a Letter page with a heading and a table header. */
export const MAX_BLOCK_LINE_COUNT = 54;

const { muted, rule, surface, brand, danger } = PRINT_COLORS;

export const REPORT_STYLESHEET = `
  body { font-size: ${BODY_FONT_SIZE_PX}px; line-height: ${LINE_HEIGHT_PX}px; tab-size: 1; }
  svg { display: block; flex: none; }

  .page + .page { page-break-before: always; }
  .page-header { display: flex; justify-content: space-between; gap: 16px; height: ${PAGE_HEADER_HEIGHT_PX}px; white-space: nowrap; }
  .page-header p:first-child { overflow: hidden; text-overflow: ellipsis; }

  h2 { height: ${HEADING_HEIGHT_PX}px; padding-top: 12px; font-size: 13px; line-height: 17px; }
  h2 > span { display: block; padding-left: 8px; border-left: 4px solid ${brand}; }
  .small { font-size: ${SMALL_FONT_SIZE_PX}px; color: ${muted}; }
  .footnote { padding-top: ${BLOCK_GAP_PX}px; }
  .paragraph { padding-bottom: ${BLOCK_GAP_PX}px; }

  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  th, td { padding: 2px ${CELL_PADDING_PX}px; border-bottom: 1px solid ${rule}; text-align: right; white-space: pre-wrap; }
  th { font-size: ${SMALL_FONT_SIZE_PX}px; background: ${surface}; vertical-align: bottom; }
  td { vertical-align: top; }
  .text { text-align: start; unicode-bidi: plaintext; }
  .strong { font-weight: bold; }
  .flagged { font-weight: bold; color: ${danger}; }
  .incomplete { font-style: italic; background: ${surface}; }
  .muted { color: ${muted}; }

  .profile { display: flex; align-items: flex-start; gap: 10px; padding-bottom: 8px; border-bottom: 2px solid ${rule}; }
  .title { flex: 1; min-width: 0; white-space: nowrap; }
  .title h1 { font-size: 19px; line-height: 26px; }
  .patient { text-align: right; }
  .patient strong { display: block; font-size: ${NAME_FONT_SIZE_PX}px; line-height: ${NAME_LINE_HEIGHT_PX}px; }

  .tiles { display: flex; gap: 8px; padding-top: 8px; }
  .tile-rows { display: flex; flex-direction: column; gap: 8px; }
  .tile-rows > div { display: flex; flex: 1; gap: 8px; }
  .tile { display: flex; flex: 1; flex-direction: column; justify-content: center; padding: 0 4px; border: 1px solid ${rule}; border-radius: 10px; background: ${surface}; text-align: center; white-space: nowrap; }
  .tile strong { display: block; font-size: 15px; line-height: 20px; }

  .trend { display: flex; align-items: center; justify-content: flex-end; overflow: hidden; }
  .trend strong { flex: 1; min-width: 0; font-size: ${SMALL_FONT_SIZE_PX}px; }
  .trend text { font-size: ${AXIS_FONT_SIZE_PX}px; fill: ${muted}; }

  .notice { padding: 60px 0 40px; text-align: center; }
  .notice strong { display: block; font-size: 19px; line-height: 30px; }

  .photos { display: flex; justify-content: space-between; padding-bottom: ${PHOTO_GAP_PX - 4}px; }
  .photos figure { width: calc(50% - ${PHOTO_GAP_PX / 2}px); }
  .photo { display: flex; align-items: center; justify-content: center; width: 100%; height: ${PHOTO_HEIGHT_PX}px; margin-bottom: 4px; background: ${surface}; object-fit: contain; }
`;
