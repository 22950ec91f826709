import { memoizeFunction } from '../../helpers/memoize.helper';

/**
 * Estimates text size without a renderer, so that pages can be planned before conversion.
 * Widths are slightly above those of Noto Serif, the widest of the report's fonts.
 */
export type Font = { sizePx: number; isBold?: boolean };

const BOLD_WIDTH_FACTOR = 1.07;

/** The first matching pattern applies. */
const WIDTH_CLASSES = [
  { pattern: /[\s.,:;'’!|·]/, widthEm: 0.28 },
  { pattern: /[fijlrtI()/-]/, widthEm: 0.38 },
  { pattern: /[mwMW%@&]/, widthEm: 1 },
  { pattern: /[A-Z]/, widthEm: 0.72 },
  { pattern: /[bdhnpqu]/, widthEm: 0.64 },
  { pattern: /[!-~à-ÿ°−–“”«»]/, widthEm: 0.57 },
  // Other Latin letters, Greek and Cyrillic.
  { pattern: /[\u00a1-\u058f]/, widthEm: 0.8 },
  // Hebrew and Arabic.
  { pattern: /[\u0590-\u06ff]/, widthEm: 0.62 },
  // Emoji.
  { pattern: /[\u2600-\u27bf\ud800-\udbff]/, widthEm: 1.4 },
];
const DEFAULT_WIDTH_EM = 1.03;

/** A word with its trailing spaces, a run of spaces, or a line break. A no-break space is part of a word. */
const TOKEN_PATTERN = /[^ \n]+ *| +|\n/g;

const getCharacterWidthEm = memoizeFunction(
  (character: string) =>
    WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.widthEm ??
    DEFAULT_WIDTH_EM,
);

export function estimateTextWidth(text: string, font: Font): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getCharacterWidthEm(character);
  }
  return widthEm * font.sizePx * (font.isBold ? BOLD_WIDTH_FACTOR : 1);
}

function packIntoLines(
  tokens: string[],
  font: Font,
  widthPx: number,
): string[] {
  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    const exceedsWidth =
      estimateTextWidth((line + token).trimEnd(), font) > widthPx;
    if (line !== '' && (exceedsWidth || line.endsWith('\n'))) {
      lines.push(line);
      line = '';
    }
    line += token;
  }
  return [...lines, line];
}

/** Returns the estimated lines, at least one. Their concatenation equals `text`. */
export function wrapText(text: string, font: Font, widthPx: number): string[] {
  if (!text.includes('\n') && estimateTextWidth(text, font) <= widthPx) {
    return [text];
  }
  // A word that is wider than a line breaks between characters.
  const tokens = (text.match(TOKEN_PATTERN) ?? []).flatMap(token =>
    packIntoLines([...token], font, widthPx),
  );
  return packIntoLines(tokens, font, widthPx);
}

/**
 * Returns `text` as one paragraph of at most `maxLength` characters. A longer one ends with an
 * ellipsis, after a whole word if possible.
 */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s*\n\s*/g, ' ')];
  if (characters.length <= maxLength) {
    return characters.join('');
  }
  const spaceIndex = characters.lastIndexOf(' ', maxLength);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength;
  return `${characters
    .slice(0, endIndex)
    .join('')
    .replace(/[\s,;.]+$/, '')}…`;
}
