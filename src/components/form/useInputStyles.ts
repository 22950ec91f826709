import { CARD_PADDING, MIN_TOUCH_TARGET, radii } from '../../constants/layout';
import { textVariants } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/useTheme';

export const useInputStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.input,
  },
  // An outline thickens the border without moving the text.
  focusedBox: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -2,
  },
  invalidBox: {
    borderColor: tones.danger.foreground,
    outlineColor: tones.danger.foreground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    // No lineHeight: iOS misaligns a single-line input that has one.
    fontFamily: textVariants.value.fontFamily,
    fontSize: textVariants.value.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { fontFamily: textVariants.body.fontFamily },
  multilineInput: {
    ...textVariants.body,
    minHeight: 68,
    paddingVertical: CARD_PADDING,
    verticalAlign: 'top',
  },
  prominentInput: {
    paddingTop: 0,
    paddingBottom: 4,
    minHeight: 52,
    fontFamily: textVariants.figure.fontFamily,
    fontSize: textVariants.figure.fontSize,
    includeFontPadding: false,
  },
  prefix: { paddingLeft: CARD_PADDING },
  suffix: { maxWidth: '50%', paddingRight: CARD_PADDING },
}));
