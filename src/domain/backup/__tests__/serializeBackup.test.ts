import { buildBackupText } from '../../../../test/builders/backup';
import { buildBoutLog, buildGearItem, buildTrainingLog } from '../../../../test/builders/records';
import { EMPTY_LOGBOOK } from '../../logbook';
import { isBackupLarge } from '../serializeBackup';

describe('serializeBackup', () => {
  it('writes an empty logbook as one line of JSON', () => {
    expect(buildBackupText({})).toBe(
      '{"schemaVersion":1,"exportedAt":"2026-12-28T12:00:00.000Z","templates":[],"logs":[],"opponents":[],"gear":[]}',
    );
  });

  it('writes the usage count and last use of each gear item', () => {
    const gear = [buildGearItem({ id: 'mask', unloggedUsageCount: 4 })];
    const logs = [buildBoutLog({ gearIds: ['mask'], startedAt: '2026-11-02T18:00:00.000Z' })];

    expect(JSON.parse(buildBackupText({ gear, logs })).gear).toMatchObject([
      { usageCount: 5, lastUsedAt: '2026-11-02T18:00:00.000Z' },
    ]);
  });

  it('escapes curly quotes and no-break spaces', () => {
    const logs = [buildBoutLog({ notes: '“Allez\u00A0!”' })];

    expect(buildBackupText({ logs })).toContain('"notes":"\\u201cAllez\\u00a0!\\u201d"');
  });

  it('refuses a logbook that restore would find too large', () => {
    const logs = Array(16_000).fill(buildBoutLog({ notes: 'x'.repeat(4_000) }));

    expect(() => buildBackupText({ logs })).toThrow('tooLarge');
  });
});

describe('isBackupLarge', () => {
  it.each([
    { logCount: 50, notes: 'x'.repeat(4_000), expected: false },
    { logCount: 60, notes: 'x'.repeat(4_000), expected: true },
    { logCount: 600, notes: null, expected: false },
    { logCount: 1_000, notes: null, expected: true },
    { logCount: 12_000, notes: null, expected: true },
  ])('is $expected for $logCount logs', ({ logCount, notes, expected }) => {
    const logs = Array(logCount).fill(buildTrainingLog({ id: 'a', notes }));

    expect(isBackupLarge({ ...EMPTY_LOGBOOK, logs })).toBe(expected);
  });
});
