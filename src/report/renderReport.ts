import type { ReportData } from '../domain/report/reportData';
import { joinDetails } from '../helpers/text.helper';
import type { Localization } from '../i18n/localization';
import { formatDateRange } from '../i18n/text/reportText';
import { html, type Html } from './document/html';
import { getContentSize, type PageFormat } from './document/pageFormat';
import { renderDocument } from './document/renderDocument';
import { paginateSections } from './layout/paginateSections';
import { PAGE_HEADER_HEIGHT_PX, REPORT_STYLESHEET } from './layout/stylesheet';
import { createHeading } from './layout/textBlocks';
import { listReportSections } from './listReportSections';
import { createReportContext, type ReportContext } from './reportContext';

/** Left free on each page, in case text wraps to more lines than estimated. */
const RESERVED_HEIGHT_PX = 28;

/** Printed pages get separated, so each one names the patient and the period. */
function renderPages(pages: Html[][], context: ReportContext): Html[] {
  const { t, format, profile, range, today } = context;
  const origin = t('report.pdf.origin', { date: format.dateWithYear(today) });
  const identification = joinDetails([
    formatDateRange(range, context),
    profile.alias,
  ]);
  return pages.map((content, index) => {
    const pageLabel = t('report.pdf.page', {
      page: index + 1,
      total: pages.length,
    });
    return html`<section class="page">
      <div class="page-header small">
        <p>${index === 0 ? origin : identification}</p>
        <p>${pageLabel}</p>
      </div>
      ${content}
    </section>`;
  });
}

export function renderReport(
  data: ReportData,
  localization: Localization,
  pageFormat: PageFormat,
): string {
  const { t, language } = localization;
  const { widthPx, heightPx } = getContentSize(pageFormat);
  const context = createReportContext(data, localization, widthPx);
  const pages = paginateSections(listReportSections(context), {
    pageHeightPx: heightPx - PAGE_HEADER_HEIGHT_PX - RESERVED_HEIGHT_PX,
    createHeading: (title, isContinuation) =>
      createHeading(
        isContinuation ? t('report.pdf.continued', { title }) : title,
      ),
  });
  return renderDocument({
    title: t('report.pdf.title'),
    language,
    pageFormat,
    stylesheet: REPORT_STYLESHEET,
    body: renderPages(pages, context),
  });
}
