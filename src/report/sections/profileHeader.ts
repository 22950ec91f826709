import { differenceInMonths } from 'date-fns/differenceInMonths';
import {
  countDaysBetween,
  type LocalDate,
  parseLocalDate,
} from '../../domain/time/localDate';
import { joinDetails } from '../../helpers/text.helper';
import { formatDateRange, formatRangeLength } from '../../i18n/text/reportText';
import { html } from '../document/html';
import { LOGO } from '../document/logo';
import type { Section } from '../layout/block.type';
import { estimateSmallTextHeight } from '../layout/textBlocks';
import { truncateText, wrapText } from '../layout/textMetrics';
import type { ReportContext } from '../reportContext';

/** A longer diagnosis is printed in full on a later page. */
export const MAX_HEADER_DIAGNOSIS_LENGTH = 160;

/** The logo, the title and the gaps after them. */
const TITLE_WIDTH_PX = 340;
const NAME_LINE_HEIGHT_PX = 26;
const NAME_FONT = { sizePx: 16, isBold: true };
/** The padding and the border under the header. */
const RULE_HEIGHT_PX = 10;

const MIN_AGE_IN_MONTHS = 2;
const MAX_AGE_IN_MONTHS = 35;

/** The age on the report's last day. */
function formatAge(birthDate: LocalDate, { t, range }: ReportContext): string {
  const monthCount = differenceInMonths(
    parseLocalDate(range.to),
    parseLocalDate(birthDate),
  );
  if (monthCount < MIN_AGE_IN_MONTHS) {
    return t('report.dayCount', {
      count: Math.max(0, countDaysBetween(birthDate, range.to)),
    });
  }
  return monthCount <= MAX_AGE_IN_MONTHS
    ? t('report.pdf.profile.months', { age: monthCount })
    : t('report.pdf.profile.years', { age: Math.floor(monthCount / 12) });
}

function listProfileLines(context: ReportContext): string[] {
  const { t, format, profile, period } = context;
  const { birthDate, heightCm, diagnosis, doctorName } = profile;
  const { weightKg } = period.days[period.days.length - 1]!;
  const details = joinDetails([
    birthDate &&
      t('report.pdf.profile.age', {
        age: formatAge(birthDate, context),
        date: format.shortDateWithYear(birthDate),
      }),
    weightKg !== null && format.quantity(weightKg, 'kg'),
    heightCm !== null && format.quantity(heightCm, 'cm'),
    doctorName && t('report.pdf.profile.doctor', { name: doctorName }),
  ]);
  return [
    truncateText(diagnosis ?? '', MAX_HEADER_DIAGNOSIS_LENGTH),
    details,
  ].filter(Boolean);
}

export function createProfileHeader(context: ReportContext): Section {
  const { t, profile, range } = context;
  const lines = listProfileLines(context);
  const widthPx = context.widthPx - TITLE_WIDTH_PX;
  const heightPx =
    wrapText(profile.alias, NAME_FONT, widthPx).length * NAME_LINE_HEIGHT_PX +
    estimateSmallTextHeight(lines.join('\n'), widthPx) +
    RULE_HEIGHT_PX;
  const subtitle = joinDetails([
    formatDateRange(range, context),
    formatRangeLength(range, context),
  ]);

  const content = html`<header class="profile">
    ${LOGO}
    <div class="title">
      <h1>${t('report.pdf.title')}</h1>
      <p class="small">${subtitle}</p>
    </div>
    <div class="patient" style="width: ${widthPx}px">
      <strong dir="auto">${profile.alias}</strong>
      ${lines.map(line => html`<p class="small" dir="auto">${line}</p>`)}
    </div>
  </header>`;
  return { contents: [{ heightPx, content }] };
}
