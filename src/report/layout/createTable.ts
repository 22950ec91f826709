import { splitIntoChunks } from '../../helpers/array.helper';
import { html, type Html } from '../document/html';
import type { Table, TableRow } from './block.type';
import { distributeWidth, type WidthLimits } from './columnWidths';
import {
  BODY_FONT_SIZE_PX,
  CELL_PADDING_PX,
  LINE_HEIGHT_PX,
  MAX_BLOCK_LINE_COUNT,
  ROW_SPACING_PX,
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

type StyledCell = { text: string; style: keyof typeof FONT_BY_STYLE };

/** Null means no value. */
export type Cell = StyledCell | string | null;

export type Column<Row> = {
  label: string;
  /** A text column is aligned to the start. Other columns hold figures, and show a dash for no value. */
  isText?: boolean;
  getCell(row: Row): Cell;
};

type FilledColumn = {
  isText: boolean;
  header: StyledCell;
  cells: StyledCell[];
};

type SizedCell = StyledCell & { isText: boolean; widthPx: number };

/** A text column narrower than this never wraps. */
const MIN_TEXT_WIDTH_PX = 150;

function toStyledCell(cell: Cell, isText: boolean): StyledCell {
  if (cell === null) {
    return { text: isText ? '' : '–', style: 'muted' };
  }
  return typeof cell === 'string' ? { text: cell, style: 'plain' } : cell;
}

function fillColumns<Row>(rows: Row[], columns: Column<Row>[]): FilledColumn[] {
  return columns
    .map(column => ({ ...column, cells: rows.map(column.getCell) }))
    .filter(({ cells }) => cells.some(cell => cell !== null))
    .map(({ label, isText = false, cells }) => ({
      isText,
      header: { text: label, style: 'header' },
      cells: cells.map(cell => toStyledCell(cell, isText)),
    }));
}

function measureWidestPart(cells: StyledCell[], separator: RegExp): number {
  const widestPx = cells
    .flatMap(({ text, style }) =>
      text
        .split(separator)
        .map(part => estimateTextWidth(part, FONT_BY_STYLE[style])),
    )
    .reduce((left, right) => Math.max(left, right));
  return Math.ceil(widestPx) + 2 * CELL_PADDING_PX;
}

function measureColumn({ isText, header, cells }: FilledColumn): WidthLimits {
  const maxPx = measureWidestPart([header, ...cells], /\n/);
  const minPx = isText ? maxPx : measureWidestPart([header, ...cells], /[ \n]/);
  return { minPx: Math.min(minPx, MIN_TEXT_WIDTH_PX), maxPx };
}

function wrapCell({ text, style, widthPx }: SizedCell): string[] {
  return wrapText(text, FONT_BY_STYLE[style], widthPx - 2 * CELL_PADDING_PX);
}

function renderCell({ style, isText }: SizedCell, text: string): Html {
  const className = isText ? `${style} text` : style;
  return style === 'header'
    ? html`<th class="${className}">${text}</th>`
    : html`<td class="${className}">${text}</td>`;
}

/** Returns one row, or several for cells of more than `MAX_BLOCK_LINE_COUNT` lines. */
function createTableRows(cells: SizedCell[]): TableRow[] {
  const partsByCell = cells.map(cell =>
    splitIntoChunks(wrapCell(cell), MAX_BLOCK_LINE_COUNT),
  );
  const partCount = Math.max(...partsByCell.map(parts => parts.length));
  return Array.from({ length: partCount }, (_, partIndex) => {
    const linesByCell = partsByCell.map(parts => parts[partIndex] ?? []);
    const lineCount = Math.max(...linesByCell.map(lines => lines.length));
    const contents = cells.map((cell, index) =>
      renderCell(cell, linesByCell[index]!.join('')),
    );
    return {
      heightPx: lineCount * LINE_HEIGHT_PX + ROW_SPACING_PX,
      content: html`<tr>
        ${contents}
      </tr>`,
    };
  });
}

/** Omits each column in which no row has a value. Returns null when there are no rows. */
export function createTable<Row>(
  rows: Row[],
  columns: Column<NoInfer<Row>>[],
  widthPx: number,
): Table | null {
  if (rows.length === 0) {
    return null;
  }
  const filledColumns = fillColumns(rows, columns);
  const widths = distributeWidth(filledColumns.map(measureColumn), widthPx);

  function createRow(
    getCell: (column: FilledColumn) => StyledCell,
  ): TableRow[] {
    return createTableRows(
      filledColumns.map((column, index) => ({
        ...getCell(column),
        isText: column.isText,
        widthPx: widths[index]!,
      })),
    );
  }

  const header = createRow(column => column.header)[0]!;
  const columnElements = widths.map(
    width => html`<col style="width: ${Math.floor(width)}px" />`,
  );
  return {
    headerHeightPx: header.heightPx,
    rows: rows.flatMap((_, index) => createRow(column => column.cells[index]!)),
    renderRows: rowElements =>
      html`<table>
        <colgroup>
          ${columnElements}
        </colgroup>
        <thead>
          ${header.content}
        </thead>
        <tbody>
          ${rowElements}
        </tbody>
      </table>`,
  };
}
