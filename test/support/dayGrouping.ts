import { groupLogsByDay } from '../../src/domain/log/grouping';
import { buildBoutLog } from '../builders/records';

const TWO_MINUTES_MS = 120_000;

/** A local date, and the expected UTC timestamps of the local midnights around it. */
interface DayGroupingCase {
  name: string;
  date: string;
  previousDayStart: string;
  dayStart: string;
  nextDayStart: string;
}

function buildLogAt(localTime: string, offsetMs = 0) {
  return buildBoutLog({ startedAt: new Date(Date.parse(localTime) + offsetMs).toISOString() });
}

/** Declares one test for each case, in the time zone of the calling file. */
export function testDayGrouping(cases: DayGroupingCase[]) {
  it.each(cases)(
    'separates 23:59 from 00:01 around $name',
    ({ date, previousDayStart, dayStart, nextDayStart }) => {
      const nextDayLog = buildLogAt(`${date}T23:59`, TWO_MINUTES_MS);
      const lastLog = buildLogAt(`${date}T23:59`);
      const firstLog = buildLogAt(`${date}T00:01`);
      const previousDayLog = buildLogAt(`${date}T00:01`, -TWO_MINUTES_MS);

      const days = groupLogsByDay([nextDayLog, lastLog, firstLog, previousDayLog], Infinity);

      expect(days).toEqual([
        { dayStartMs: Date.parse(nextDayStart), logs: [nextDayLog] },
        { dayStartMs: Date.parse(dayStart), logs: [lastLog, firstLog] },
        { dayStartMs: Date.parse(previousDayStart), logs: [previousDayLog] },
      ]);
    },
  );
}
