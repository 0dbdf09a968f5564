import { buildBoutLog } from '../../../../test/builders/records';
import { isBackupReminderDue } from '../reminder';

const BEFORE = '2027-01-01T00:00:00.000Z';
const CREATED_AT = '2027-01-05T00:00:00.000Z';
const AFTER = '2027-01-08T00:00:00.000Z';

describe('isBackupReminderDue', () => {
  it.each([
    [false, 24, null, null],
    [true, 25, null, null],
    [true, 25, BEFORE, null],
    [false, 25, AFTER, null],
    [true, 25, null, BEFORE],
    [false, 25, BEFORE, AFTER],
  ])(
    'is %p for %i logs, a backup at %p and a dismissal at %p',
    (expected, logCount, lastBackupAt, backupReminderDismissedAt) => {
      const logs = Array(logCount).fill(buildBoutLog({ createdAt: CREATED_AT }));

      expect(isBackupReminderDue(logs, { lastBackupAt, backupReminderDismissedAt })).toBe(expected);
    },
  );

  it('counts logs that were backdated to before the last backup', () => {
    const logs = Array(25).fill(
      buildBoutLog({ startedAt: '2020-03-01T00:00:00.000Z', createdAt: CREATED_AT }),
    );

    expect(
      isBackupReminderDue(logs, { lastBackupAt: BEFORE, backupReminderDismissedAt: null }),
    ).toBe(true);
  });
});
