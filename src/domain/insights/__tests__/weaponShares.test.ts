import fc from 'fast-check';
import { buildBoutLog, buildBoutLogs, buildTrainingLog } from '../../../../test/builders/records';
import { WEAPONS } from '../../fields';
import { calculateWeaponShares } from '../weaponShares';

describe('calculateWeaponShares', () => {
  it('returns the weapons of bouts and training logs, most used first', () => {
    const logs = [
      buildBoutLog({ weapon: 'foil' }),
      buildBoutLog({ weapon: 'sabre' }),
      buildTrainingLog({ weapon: 'sabre' }),
    ];

    expect(calculateWeaponShares(logs)).toEqual([
      { weapon: 'sabre', logCount: 2, percentage: 67 },
      { weapon: 'foil', logCount: 1, percentage: 33 },
    ]);
  });

  it('returns no share for no logs', () => {
    expect(calculateWeaponShares([])).toEqual([]);
  });

  it.each([
    [1, 1, 1, [34, 33, 33]],
    [7, 1, 0, [88, 12]],
    [336, 335, 329, [34, 33, 33]],
  ])('rounds %p, %p and %p logs to %j', (foilCount, epeeCount, sabreCount, expected) => {
    const logs = [
      ...buildBoutLogs(foilCount, { weapon: 'foil' }),
      ...buildBoutLogs(epeeCount, { weapon: 'epee' }),
      ...buildBoutLogs(sabreCount, { weapon: 'sabre' }),
    ];

    expect(calculateWeaponShares(logs).map((share) => share.percentage)).toEqual(expected);
  });

  it('returns percentages that sum to 100', () => {
    const weaponsArbitrary = fc.array(fc.constantFrom(...WEAPONS), {
      minLength: 1,
      size: 'medium',
    });
    const property = fc.property(weaponsArbitrary, (weapons) => {
      const shares = calculateWeaponShares(weapons.map((weapon) => buildBoutLog({ weapon })));

      expect(shares.reduce((sum, share) => sum + share.percentage, 0)).toBe(100);
    });

    fc.assert(property, { seed: 1 });
  });
});
