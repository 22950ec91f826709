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
import {
  LINE_HEIGHT_PX,
  NAME_FONT_SIZE_PX,
  NAME_LINE_HEIGHT_PX,
} from '../layout/stylesheet';
import { estimateSmallTextHeight } from '../layout/textBlocks';
import { truncateText, wrapText } from '../layout/textMetrics';
import type { ReportContext } from '../reportContext';

/** A longer diagnosis is printed in full on a later page. */
export const MAX_HEADER_DIAGNOSIS_LENGTH = 160;

/** The logo, the title and the gaps after them. */
const TITLE_WIDTH_PX = 330;
const TITLE_HEIGHT_PX = 40;
const NAME_FONT = { sizePx: NAME_FONT_SIZE_PX, isBold: true };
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

function listProfileLines(context: ReportContext, widthPx: number): string[] {
  const { t, format, profile, period } = context;
  const { birthDate, heightCm, diagnosis, doctorName } = profile;
  const { weightKg } = period.days[period.days.length - 1]!;
  const measurements = joinDetails([
    birthDate &&
      t('report.pdf.profile.age', {
        age: formatAge(birthDate, context),
        date: format.shortDateWithYear(birthDate),
      }),
    weightKg !== null && format.quantity(weightKg, 'kg'),
    heightCm !== null && format.quantity(heightCm, 'cm'),
  ]);
  const doctor = doctorName
    ? t('report.pdf.profile.doctor', { name: doctorName })
    : '';
  const details = joinDetails([measurements, doctor]);
  const fitsOneLine =
    estimateSmallTextHeight(details, widthPx) === LINE_HEIGHT_PX;
  return [
    truncateText(diagnosis ?? '', MAX_HEADER_DIAGNOSIS_LENGTH),
    ...(fitsOneLine ? [details] : [measurements, doctor]),
  ].filter(Boolean);
}

export function createProfileHeader(context: ReportContext): Section {
  const { t, profile, range } = context;
  const widthPx = context.widthPx - TITLE_WIDTH_PX;
  const lines = listProfileLines(context, widthPx);
  const patientHeightPx =
    wrapText(profile.alias, NAME_FONT, widthPx).length * NAME_LINE_HEIGHT_PX +
    estimateSmallTextHeight(lines.join('\n'), widthPx);
  const heightPx = Math.max(TITLE_HEIGHT_PX, patientHeightPx) + RULE_HEIGHT_PX;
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
