import { formatWinRate } from '../formatPercentage';

describe('formatWinRate', () => {
  it.each([
    [2, 3, '67%'],
    [0, 300, '0%'],
    [1, 300, '0%'],
    [299, 300, '100%'],
    [300, 300, '100%'],
    [0, 0, '–'],
  ])('formats %p wins in %p bouts as %p', (winCount, boutCount, expected) => {
    expect(formatWinRate({ winCount, boutCount })).toBe(expected);
  });
});
