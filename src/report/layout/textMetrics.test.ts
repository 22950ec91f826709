import fc from 'fast-check';
import { truncateText, wrapText } from './textMetrics';

const FONT = { sizePx: 10 };

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('pump alarm at night', FONT, 70)).toEqual([
      'pump alarm ',
      'at night',
    ]);
  });

  it('counts an empty line', () => {
    expect(wrapText('a\n\nb', FONT, 70)).toEqual(['a\n', '\n', 'b']);
  });

  it('breaks text without spaces between characters', () => {
    expect(wrapText('夜間にポンプ', FONT, 45)).toEqual(['夜間にポ', 'ンプ']);
  });

  it('loses no character', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('a', 'W', ' ', '\n', '\r', '\t', '夜', '😟'),
      size: 'medium',
    });

    fc.assert(
      fc.property(
        textArbitrary,
        fc.integer({ min: 1, max: 200 }),
        (text, widthPx) => {
          expect(wrapText(text, FONT, widthPx).join('')).toBe(text);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('a😟b', 2)).toBe('a😟…');
  });

  it('ends after a whole word', () => {
    expect(truncateText('jejunostomy, osteoporosis', 17)).toBe('jejunostomy…');
  });

  it('joins lines', () => {
    expect(truncateText('first\n second', 20)).toBe('first second');
  });
});
