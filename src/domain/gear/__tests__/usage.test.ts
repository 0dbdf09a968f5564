import { buildBoutLog, buildGearItem } from '../../../../test/builders/records';
import { calculateGearUsage } from '../usage';

const MASK = buildGearItem({ id: 'mask' });

it('counts each log that references the item', () => {
  const logs = [
    buildBoutLog({ gearIds: ['mask'] }),
    buildBoutLog(),
    buildBoutLog({ gearIds: ['glove', 'mask'] }),
  ];

  expect(calculateGearUsage([MASK], logs)).toMatchObject([{ usageCount: 2 }]);
});

it('adds the uses that no log accounts for', () => {
  const logs = [buildBoutLog({ gearIds: ['mask'] })];

  expect(calculateGearUsage([{ ...MASK, unloggedUsageCount: 40 }], logs)).toMatchObject([
    { usageCount: 41 },
  ]);
});

it.each([
  [null, '2026-06-01T10:00:00.000Z'],
  ['2026-01-01T10:00:00.000Z', '2026-06-01T10:00:00.000Z'],
  ['2026-12-01T10:00:00.000Z', '2026-12-01T10:00:00.000Z'],
])(
  'takes the later of unloggedLastUsedAt %s and the newest log',
  (unloggedLastUsedAt, expected) => {
    const logs = [buildBoutLog({ gearIds: ['mask'], startedAt: '2026-06-01T10:00:00.000Z' })];

    expect(calculateGearUsage([{ ...MASK, unloggedLastUsedAt }], logs)).toMatchObject([
      { lastUsedAt: expected },
    ]);
  },
);
