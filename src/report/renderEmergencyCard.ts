import type { EmergencyCard } from '../domain/care/emergencyCard';
import type { LocalDate } from '../domain/time/localDate';
import { sumNumbers } from '../helpers/array.helper';
import type { Localization } from '../i18n/localization';
import {
  type EmergencyCardText,
  describeEmergencyCard,
} from '../i18n/text/emergencyCardText';
import { html, renderUserText } from './document/html';
import { LOGO } from './document/logo';
import { type PageFormat, getContentSize } from './document/pageFormat';
import { PRINT_COLORS, renderDocument } from './document/renderDocument';
import { type Font, truncateText, wrapText } from './layout/textMetrics';

const FONT_SIZES_PX = [22, 20, 18, 16, 14, 12, 10];
const MIN_FONT_SIZE_PX = 9;
const MAX_CONDENSED_DIAGNOSIS_LENGTH = 400;
const LINE_HEIGHT = 1.35;
/** The banner, the footer and the margins around the patient's lines. */
const FRAME_HEIGHT_PX = 150;
/** A section's heading, padding and rule. */
const SECTION_FRAME_HEIGHT_PX = 37;
const NAME_FONT = { sizePx: 28, isBold: true };

function estimateCardHeight(
  text: EmergencyCardText,
  fontSizePx: number,
  widthPx: number,
): number {
  const measureText = (paragraph: string, font: Font): number =>
    wrapText(paragraph, font, widthPx).length * font.sizePx * LINE_HEIGHT;
  const paragraphs = [
    ...text.patientLines,
    ...text.sections.map(section => section.text ?? ''),
  ];

  return (
    FRAME_HEIGHT_PX +
    text.sections.length * SECTION_FRAME_HEIGHT_PX +
    measureText(text.name, NAME_FONT) +
    sumNumbers(
      paragraphs.map(paragraph =>
        measureText(paragraph, { sizePx: fontSizePx, isBold: true }),
      ),
    )
  );
}

/** Returns the largest size at which the card fits on one page. */
function findFontSize(
  text: EmergencyCardText,
  pageFormat: PageFormat,
): number | undefined {
  const { widthPx, heightPx } = getContentSize(pageFormat);
  return FONT_SIZES_PX.find(
    sizePx => estimateCardHeight(text, sizePx, widthPx) <= heightPx,
  );
}

/** Joins the lines of each typed field, and shortens the diagnosis, the only text without a card limit. */
function condenseCardText(
  text: EmergencyCardText,
  { t }: Localization,
): EmergencyCardText {
  const sections = text.sections.map(section => {
    if (section.text === null || section.key === 'prescriptions') {
      return section;
    }
    const paragraph = section.text.replace(/\s*\n\s*/g, ' • ');
    const isTooLong =
      section.key === 'diagnosis' &&
      paragraph.length > MAX_CONDENSED_DIAGNOSIS_LENGTH;
    return {
      ...section,
      text: isTooLong
        ? t('report.pdf.shortened', {
            text: truncateText(paragraph, MAX_CONDENSED_DIAGNOSIS_LENGTH),
          })
        : paragraph,
    };
  });
  return { ...text, sections };
}

function createStylesheet(fontSizePx: number): string {
  const { danger, muted, rule } = PRINT_COLORS;
  return `
    body { font-size: ${fontSizePx}px; line-height: ${LINE_HEIGHT}; }
    header { display: flex; align-items: center; justify-content: space-between; padding: 10px 18px; border: 4px solid ${danger}; border-radius: 14px; }
    h1 { font-size: 30px; color: ${danger}; }
    h2 { font-size: 14px; line-height: 20px; color: ${muted}; }
    section { padding: 8px 0; border-top: 1px solid ${rule}; }
    footer { padding-top: 8px; border-top: 1px solid ${rule}; font-size: 12px; color: ${muted}; }
    .patient { padding: 12px 0; }
    .name { font-size: ${NAME_FONT.sizePx}px; font-weight: bold; }
    .teamPhone, .allergies { font-weight: bold; }
    .missing { font-weight: normal; font-style: italic; color: ${muted}; }
  `;
}

export function renderEmergencyCard(
  card: EmergencyCard,
  localization: Localization,
  pageFormat: PageFormat,
  today: LocalDate,
): string {
  const { t, format, language } = localization;
  const fullText = describeEmergencyCard(card, localization);
  const text = findFontSize(fullText, pageFormat)
    ? fullText
    : condenseCardText(fullText, localization);
  const fontSizePx = findFontSize(text, pageFormat) ?? MIN_FONT_SIZE_PX;
  const title = t('settings.emergencyCard');
  const missingText = html`<span class="missing"
    >${t('care.emergency.notRecorded')}</span
  >`;
  const sections = text.sections.map(
    section =>
      html`<section class="${section.key}">
        <h2>${section.title}</h2>
        <p>
          ${section.text === null ? missingText : renderUserText(section.text)}
        </p>
      </section>`,
  );

  return renderDocument({
    title,
    language,
    pageFormat,
    stylesheet: createStylesheet(fontSizePx),
    body: html`<header>
        <h1>${title}</h1>
        ${LOGO}
      </header>
      <div class="patient">
        <p class="name">${renderUserText(text.name)}</p>
        ${text.patientLines.map(line => html`<p>${line}</p>`)}
      </div>
      ${sections}
      <footer>
        ${t('care.emergency.footer', { date: format.dateWithYear(today) })}
      </footer>`,
  });
}
