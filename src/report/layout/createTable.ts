import { html } from '../document/html';
import type { Table, TableRow } from './block.type';
import { distributeWidth } from './columnWidths';
import { LINE_HEIGHT_PX, ROW_SPACING_PX } from './stylesheet';
import {
  type CellPart,
  type FilledColumn,
  measureColumn,
  renderCell,
  renderColumn,
  type StyledCell,
} from './tableCells';

/** Null means no value. */
export type Cell = StyledCell | string | null;

export type Column<Row> = {
  label: string;
  /** A text column is aligned to the start. Other columns hold figures, and show a dash for no value. */
  isText?: boolean;
  getCell(row: Row): Cell;
};

const EMPTY_PART: CellPart = { lineCount: 1, content: html`<td></td>` };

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

/** Returns a row for each part of the longest cell. */
function joinCells(cells: CellPart[][]): TableRow[] {
  const partCount = Math.max(...cells.map(parts => parts.length));
  return Array.from({ length: partCount }, (_, partIndex) => {
    const rowParts = cells.map(parts => parts[partIndex] ?? EMPTY_PART);
    const lineCount = Math.max(...rowParts.map(part => part.lineCount));
    return {
      heightPx: lineCount * LINE_HEIGHT_PX + ROW_SPACING_PX,
      content: html`<tr>
        ${rowParts.map(part => part.content)}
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
  const headerCells = filledColumns.map((column, index) =>
    renderCell(column.header, column.isText, widths[index]!),
  );
  const bodyColumns = filledColumns.map((column, index) =>
    renderColumn(column, widths[index]!),
  );
  const header = joinCells(headerCells)[0]!;
  const columnElements = widths.map(
    width => html`<col style="width: ${Math.floor(width)}px" />`,
  );
  return {
    headerHeightPx: header.heightPx,
    rows: rows.flatMap((_, index) =>
      joinCells(bodyColumns.map(cells => cells[index]!)),
    ),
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
