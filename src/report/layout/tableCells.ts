import { splitIntoChunks } from '../../helpers/array.helper';
import { html, type Html } from '../document/html';
import type { WidthLimits } from './columnWidths';
import {
  BODY_FONT_SIZE_PX,
  CELL_PADDING_PX,
  MAX_BLOCK_LINE_COUNT,
  SMALL_FONT_SIZE_PX,
} from './stylesheet';
import { estimateTextWidth, type Font, wrapText } from './textMetrics';

/** Each style is also a CSS class. */
const FONT_BY_STYLE = {
  plain: { sizePx: BODY_FONT_SIZE_PX },
  muted: { sizePx: BODY_FONT_SIZE_PX },
  incomplete: { sizePx: BODY_FONT_SIZE_PX },
  strong: { sizePx: BODY_FONT_SIZE_PX, isBold: true },
  flagged: { sizePx: BODY_FONT_SIZE_PX, isBold: true },
  header: { sizePx: SMALL_FONT_SIZE_PX, isBold: true },
} satisfies Record<string, Font>;

export type StyledCell = { text: string; style: keyof typeof FONT_BY_STYLE };

export type FilledColumn = {
  isText: boolean;
  header: StyledCell;
  cells: StyledCell[];
};

/** A cell has several parts when its text exceeds `MAX_BLOCK_LINE_COUNT` lines. */
export type CellPart = { lineCount: number; content: Html };

/** A text column narrower than this never wraps. */
const MIN_TEXT_WIDTH_PX = 150;

function getCellKey({ style, text }: StyledCell): string {
  return `${style}:${text}`;
}

/** A year of figures repeats many cells, which are measured and rendered once. */
function listDistinctCells(cells: StyledCell[]): StyledCell[] {
  return [...new Map(cells.map(cell => [getCellKey(cell), cell])).values()];
}

function measureWidestPart(cells: StyledCell[], separator: RegExp): number {
  const widths = cells.flatMap(({ text, style }) =>
    text
      .split(separator)
      .map(part => estimateTextWidth(part, FONT_BY_STYLE[style])),
  );
  const widestPx = widths.reduce((left, right) => Math.max(left, right));
  return Math.ceil(widestPx) + 2 * CELL_PADDING_PX;
}

export function measureColumn({
  isText,
  header,
  cells,
}: FilledColumn): WidthLimits {
  const distinctCells = [header, ...listDistinctCells(cells)];
  const maxPx = measureWidestPart(distinctCells, /\n/);
  const minPx = isText ? maxPx : measureWidestPart(distinctCells, /[ \n]/);
  return { minPx: Math.min(minPx, MIN_TEXT_WIDTH_PX), maxPx };
}

export function renderCell(
  { text, style }: StyledCell,
  isText: boolean,
  widthPx: number,
): CellPart[] {
  const className = isText ? `${style} text` : style;
  const allLines = wrapText(
    text,
    FONT_BY_STYLE[style],
    widthPx - 2 * CELL_PADDING_PX,
  );
  return splitIntoChunks(allLines, MAX_BLOCK_LINE_COUNT).map(lines => ({
    lineCount: lines.length,
    content:
      style === 'header'
        ? html`<th class="${className}">${lines}</th>`
        : html`<td class="${className}">${lines}</td>`,
  }));
}

export function renderColumn(
  { isText, cells }: FilledColumn,
  widthPx: number,
): CellPart[][] {
  const partsByKey = new Map(
    listDistinctCells(cells).map(cell => [
      getCellKey(cell),
      renderCell(cell, isText, widthPx),
    ]),
  );
  return cells.map(cell => partsByKey.get(getCellKey(cell))!);
}
