import { preventUnitWrapping } from '../preventUnitWrapping';

it('joins each number to its unit', () => {
  expect(preventUnitWrapping('Foil · 1 h 3 min')).toBe('Foil · 1\u00A0h 3\u00A0min');
});

it('keeps the space between a number and a separator', () => {
  expect(preventUnitWrapping('5–3 · Pool')).toBe('5–3 · Pool');
});
