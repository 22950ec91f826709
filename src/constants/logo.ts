import { lightTheme } from './theme';

const { primary, onPrimary, primaryBorder } = lightTheme.colors;

/** The mark keeps its colours in both themes and in print. */
export const LOGO_SHAPE = {
  viewBox: '0 0 100 100',
  cornerRadius: 23,
  backgroundColor: primary,
  paths: [
    {
      d: 'M50 14C41 28 25 43 25 61a25 25 0 0 0 50 0C75 43 59 28 50 14Z',
      fill: onPrimary,
    },
    {
      d: 'M25 61C33 52 42 52 50 60.5S67 69 75 61a25 25 0 0 1 -50 0Z',
      fill: primaryBorder,
    },
  ],
};
