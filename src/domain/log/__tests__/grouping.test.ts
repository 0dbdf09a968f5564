import { buildBoutLog } from '../../../../test/builders/records';
import { groupLogsByDay } from '../grouping';

const LOGS = [
  buildBoutLog({ id: 'a', startedAt: '2027-01-09T18:00:00.000Z' }),
  buildBoutLog({ id: 'b', startedAt: '2027-01-09T00:00:00.000Z' }),
  buildBoutLog({ id: 'c', startedAt: '2027-01-08T23:59:59.999Z' }),
  buildBoutLog({ id: 'd', startedAt: '2027-01-08T09:00:00.000Z' }),
  buildBoutLog({ id: 'e', startedAt: '2026-01-08T09:00:00.000Z' }),
];

function groupLogIds(minLogCount: number) {
  return groupLogsByDay(LOGS, minLogCount).map((day) => day.logs.map((log) => log.id));
}

describe('groupLogsByDay', () => {
  it('returns no days for no logs', () => {
    expect(groupLogsByDay([], 100)).toEqual([]);
  });

  it('starts a day exactly at midnight', () => {
    expect(groupLogIds(100)).toEqual([['a', 'b'], ['c', 'd'], ['e']]);
  });

  it('stops once minLogCount is reached', () => {
    expect(groupLogIds(2)).toEqual([['a', 'b']]);
  });

  it('completes the day that reaches minLogCount', () => {
    expect(groupLogIds(3)).toEqual([
      ['a', 'b'],
      ['c', 'd'],
    ]);
  });
});
