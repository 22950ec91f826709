import { html, type HtmlContent } from './html';
import { getContentSize, type PageFormat } from './pageFormat';

type DocumentOptions = {
  title: string;
  language: string;
  pageFormat: PageFormat;
  /** Inserted without escaping, so it must not contain user text. */
  stylesheet: string;
  body: HtmlContent;
};

// The converters run scripts and load remote resources unless the document forbids it.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

/** Every foreground colour stays legible on white when printed in greyscale. */
export const PRINT_COLORS = {
  text: '#0f172a',
  muted: '#475569',
  rule: '#d5dee6',
  surface: '#f1f5f9',
  brand: '#43b05c',
  primary: '#047857',
  teal: '#0f766e',
  blue: '#1d4ed8',
  amber: '#d97706',
  brown: '#a1887f',
  violet: '#6d28d9',
  danger: '#b91c1c',
};

/**
 * WebKit prints larger than Chromium unless it must shrink the body to fit, hence the
 * fixed width. The fonts are system fonts, because no converter waits for a web font.
 */
function createBaseStylesheet(pageFormat: PageFormat): string {
  const { pageWidthPt, pageHeightPt, marginPt } = pageFormat;
  return `
    @page { size: ${pageWidthPt}pt ${pageHeightPt}pt; margin: ${marginPt}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      width: ${getContentSize(pageFormat).widthPx}px;
      color: ${PRINT_COLORS.text};
      font-family: 'Noto Serif', Charter, serif;
      overflow-wrap: break-word;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    .user-text { white-space: pre-wrap; unicode-bidi: plaintext; }
  `;
}

export function renderDocument({
  title,
  language,
  pageFormat,
  stylesheet,
  body,
}: DocumentOptions): string {
  const styleElement = {
    markup: `<style>${createBaseStylesheet(pageFormat)}${stylesheet}</style>`,
  };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_SECURITY_POLICY}"
        />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
