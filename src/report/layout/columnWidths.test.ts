import { distributeWidth } from './columnWidths';

describe('distributeWidth', () => {
  const limits = [
    { minPx: 40, maxPx: 60 },
    { minPx: 60, maxPx: 500 },
  ];

  it('shares the excess equally when every column fits', () => {
    expect(distributeWidth(limits, 600)).toEqual([80, 520]);
  });

  it('wraps only the long column when the short one can fit', () => {
    expect(distributeWidth(limits, 300)).toEqual([60, 240]);
  });

  it('shrinks only the widest column when the longest words do not fit', () => {
    expect(distributeWidth(limits, 90)).toEqual([40, 50]);
  });
});
