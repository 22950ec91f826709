import {
  getMaxFontScale,
  MAX_HEADER_FONT_SCALE,
  textVariants,
} from './typography';

const { figure, ...letterVariants } = textVariants;

it.each(Object.entries(letterVariants))(
  'gives %s a line height that fits descenders',
  (_name, { fontSize, lineHeight }) => {
    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.33);
  },
);

describe('at the largest text size, where body text is 30 dp', () => {
  const largerVariants = Object.entries(textVariants).filter(
    ([, { fontSize }]) => fontSize > textVariants.body.fontSize,
  );

  it.each(largerVariants)('keeps %s larger', (name, { fontSize }) => {
    expect(fontSize * getMaxFontScale(name)).toBeGreaterThan(30);
  });

  it("keeps a header's title larger", () => {
    expect(
      textVariants.heading.fontSize * MAX_HEADER_FONT_SCALE,
    ).toBeGreaterThan(30);
  });
});
