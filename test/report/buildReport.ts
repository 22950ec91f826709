import { DEFAULT_REPORT_SECTIONS } from '../../src/domain/report/reportOptions';
import { createTestServices } from '../createTestServices';

const CHARACTER_BY_ENTITY = {
  lt: '<',
  gt: '>',
  quot: '"',
  '#39': "'",
  amp: '&',
};

/** Monday 1 to Sunday 7 February 2027, which are past days on the fake clock. */
export const REPORT_OPTIONS = {
  range: { from: '2027-02-01', to: '2027-02-07' },
  sections: DEFAULT_REPORT_SECTIONS,
  questions: null,
};

/** Wednesday 10 February 2027 is today on the fake clock. */
export const TODAY_ONLY = { range: { from: '2027-02-10', to: '2027-02-10' } };

function extractText(markup) {
  return markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/&([#\w]+);/g, (_, entity) => CHARACTER_BY_ENTITY[entity])
    .replace(/\s+/g, ' ')
    .trim();
}

function listElements(markup, tagPattern) {
  return (
    markup.match(new RegExp(`<${tagPattern}[ >].*?</${tagPattern}>`, 'gs')) ??
    []
  );
}

/** Returns the report's whole `text`, the text of its `pages`, and its table `rows` as `cell | cell`. */
export function parseReport(html) {
  const pages = listElements(html, 'section').map(extractText);
  const rows = listElements(html, 'tr').map(row =>
    listElements(row, 't[hd]').map(extractText).join(' | '),
  );
  return { html, pages, rows, text: pages.join(' ') };
}

/** Properties other than `options` and `locale` are passed to `createTestServices`. */
export async function buildReport({ options, locale, ...records } = {}) {
  const { services, localeSettings } = await createTestServices(records);
  Object.assign(localeSettings, locale);
  return parseReport(
    await services.reports.buildReportHtml({ ...REPORT_OPTIONS, ...options }),
  );
}
