import { formatCountdown } from '../formatCountdown';

describe('formatCountdown', () => {
  it.each([
    [180_000, '3:00'],
    [179_001, '3:00'],
    [179_000, '2:59'],
    [10_000, '0:10'],
    [9_901, '0:10'],
    [9_900, '9.9'],
    [1, '0.1'],
    [0, '0.0'],
  ])('formats %d ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});
