import { sumNumbers } from '../../helpers/array.helper';
import type { Html } from '../document/html';
import type { Block, Section, Table, TableRow } from './block.type';

type PaginationOptions = {
  pageHeightPx: number;
  createHeading(title: string, isContinuation: boolean): Block;
};

/** The smallest piece that pagination moves: a block, or one row of `table`. */
type Item = (Block & { table?: undefined }) | (TableRow & { table: Table });

const MIN_PART_ROW_COUNT = 4;

function listItems({ contents }: Section): Item[] {
  return contents.flatMap(content => {
    if (!content) {
      return [];
    }
    return 'rows' in content
      ? content.rows.map(row => ({ ...row, table: content }))
      : [content];
  });
}

function toCompactItem(item: Item): Item {
  return { ...item, heightPx: item.compactHeightPx ?? item.heightPx };
}

function sumHeights(blocks: Block[]): number {
  return sumNumbers(blocks.map(block => block.heightPx));
}

function countFittingItems(items: Item[], availableHeightPx: number): number {
  let heightPx = 0;
  const overflowIndex = items.findIndex(({ table, ...item }, index) => {
    const startsTable = table && table !== items[index - 1]?.table;
    heightPx += item.heightPx + (startsTable ? table.headerHeightPx : 0);
    return heightPx > availableHeightPx;
  });
  return overflowIndex === -1 ? items.length : overflowIndex;
}

/** Moves the break up until each part of a split table has `MIN_PART_ROW_COUNT` rows. */
function findBreakIndex(items: Item[], availableHeightPx: number): number {
  const fittingCount = countFittingItems(items, availableHeightPx);
  const splitTable = items[fittingCount]?.table;
  if (!splitTable) {
    return fittingCount;
  }
  const tables = items.map(item => item.table);
  const startIndex = tables.indexOf(splitTable);
  const endIndex = tables.lastIndexOf(splitTable) + 1;
  const breakIndex = Math.min(fittingCount, endIndex - MIN_PART_ROW_COUNT);
  return breakIndex - startIndex < MIN_PART_ROW_COUNT ? startIndex : breakIndex;
}

/** Merges the rows of each table into one block. */
function mergeRows(items: Item[]): Block[] {
  return items.flatMap(({ table, ...block }, index) => {
    if (!table) {
      return [block];
    }
    if (table === items[index - 1]?.table) {
      return [];
    }
    const rows = items.flatMap(item => (item.table === table ? item : []));
    return {
      heightPx: table.headerHeightPx + sumHeights(rows),
      content: table.renderRows(rows.map(row => row.content)),
    };
  });
}

/** Divides the page's unused height between the blocks that can grow. */
function renderPage(blocks: Block[], pageHeightPx: number): Html[] {
  const growableCount = blocks.filter(
    ({ content }) => typeof content === 'function',
  ).length;
  const unusedHeightPx = Math.max(0, pageHeightPx - sumHeights(blocks));
  return blocks.map(({ content, heightPx }) =>
    typeof content === 'function'
      ? content(heightPx + unusedHeightPx / growableCount)
      : content,
  );
}

/**
 * Returns the content of each page. The iOS converter neither repeats a table's
 * header nor keeps a row whole, so the report makes its own page breaks.
 */
export function paginateSections(
  sections: Section[],
  { pageHeightPx, createHeading }: PaginationOptions,
): Html[][] {
  let page: Block[] = [];
  const pages = [page];

  function startPage(): void {
    page = [];
    pages.push(page);
  }

  for (const section of sections) {
    const pendingItems = listItems(section);
    const footnotes = section.footnote ? [section.footnote] : [];
    let isContinuation = false;

    while (pendingItems.length > 0) {
      const items =
        pages.length === 1 ? pendingItems.map(toCompactItem) : pendingItems;
      const headings = section.title
        ? [createHeading(section.title, isContinuation)]
        : [];
      const availableHeightPx =
        pageHeightPx - sumHeights([...page, ...headings, ...footnotes]);
      const breakIndex = findBreakIndex(items, availableHeightPx);
      // An empty page takes at least one item, even if it is too tall, so that the loop ends.
      const itemCount =
        page.length === 0 && breakIndex === 0
          ? Math.max(1, countFittingItems(items, availableHeightPx))
          : breakIndex;
      if (itemCount > 0) {
        page.push(
          ...headings,
          ...mergeRows(items.slice(0, itemCount)),
          ...footnotes,
        );
        pendingItems.splice(0, itemCount);
        isContinuation = true;
      }
      if (pendingItems.length > 0) {
        startPage();
      }
    }
    if (section.endsFirstPage && pages.length === 1) {
      startPage();
    }
  }
  return pages
    .filter(blocks => blocks.length > 0)
    .map(blocks => renderPage(blocks, pageHeightPx));
}
