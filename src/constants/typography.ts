/** Each name is both a file name (Android) and a PostScript name (iOS), so no style sets `fontWeight`. */
export const fontFamilies = {
  regular: 'Literata-Regular',
  semiBold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;

/** Android clips Literata's descenders below a line height of 1.33 em, so `figure` is for digits only. */
export const textVariants = {
  figure: { fontFamily: bold, fontSize: 32, lineHeight: 40 },
  display: { fontFamily: bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  value: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  large: { fontFamily: semiBold, fontSize: 20, lineHeight: 28 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  labelBold: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** The layouts hold up to this scale at 320 dp. iOS offers up to 3.57. */
export const MAX_FONT_SCALE = 2;

/** The largest sizes stop earlier, so that a long word fits one line. None ends up smaller than body text. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.65,
  large: 1.8,
  heading: 1.9,
  button: 1.8,
};

export function getMaxFontScale(variant: TextVariant): number {
  return maxFontScales[variant] ?? MAX_FONT_SCALE;
}

/** A header's title shares its line with two buttons. At this scale it is still larger than body text. */
export const MAX_HEADER_FONT_SCALE = 1.7;

/** For labels in fixed columns or over a picture, such as the tab bar and the week strip. */
export const MAX_BAR_FONT_SCALE = 1.4;
