import Papa from 'papaparse';

export type CsvValue = string | number | null;

/** A missing or null value is an empty cell. */
export type CsvRow<Column extends string> = Partial<Record<Column, CsvValue>>;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa's default pattern misses text that has a line break or a leading space. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Numbers are unchanged. */
export function formatCsv<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<Column>[],
): string {
  const lines = Papa.unparse(
    { fields: [...columns], data: rows },
    { escapeFormulae: FORMULA_PATTERN },
  );
  return BYTE_ORDER_MARK + lines;
}
