import { textVariants } from './typography';

const { figure, ...letterVariants } = textVariants;

it.each(Object.entries(letterVariants))(
  'gives %s a line height that fits descenders',
  (_name, { fontSize, lineHeight }) => {
    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.33);
  },
);
