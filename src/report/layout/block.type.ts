import type { Html } from '../document/html';

/** Content that is never split across pages. */
export type Block = {
  heightPx: number;
  /** Replaces `heightPx` on the first page, where fitting matters more than size. */
  compactHeightPx?: number;
  /** A function renders a block that can grow, up to `maxHeightPx`, into its page's unused height. */
  content: Html | ((maxHeightPx: number) => Html);
};

export type TableRow = Block & { content: Html };

/** Splits between rows. Each part is rendered as a whole table, with its header. */
export type Table = {
  headerHeightPx: number;
  rows: TableRow[];
  renderRows(rows: Html[]): Html;
};

export type Section = {
  /** Repeated on each page that the section continues on. */
  title?: string;
  /** Null and false are skipped, and a section without content is omitted. */
  contents: (Block | Table | null | false)[];
  /** Follows the section's content on each of its pages. */
  footnote?: Block | null;
  /** No later section starts on the first page. */
  endsFirstPage?: boolean;
};
