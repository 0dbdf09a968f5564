import { differenceInHours } from 'date-fns/differenceInHours';
import { calculateRecentActivity } from '../../src/domain/insights/activity';
import { applyInsightsFilter, EMPTY_INSIGHTS_FILTER } from '../../src/domain/insights/filter';
import { calculateRatingTrend } from '../../src/domain/insights/ratingTrend';
import type { Log, TrainingLog } from '../../src/domain/log/log';
import { sortLogs } from '../../src/domain/log/order';
import { toUtcTimestamp } from '../builders/insights';
import { buildTrainingLog } from '../builders/records';

const SUNDAY = 0;
const MONDAY = 1;

/** The dates around a Sunday on which daylight-saving time starts or ends. */
interface Transition {
  saturday: string;
  sunday: string;
  monday: string;
  sundayHourCount: 23 | 25;
}

function buildLogs(fieldsByLocalTime: Record<string, Partial<TrainingLog>>) {
  return sortLogs(
    Object.entries(fieldsByLocalTime).map(([localTime, fields]) =>
      buildTrainingLog({ ...fields, startedAt: toUtcTimestamp(localTime) }),
    ),
  );
}

function getDayStartMs(date: string) {
  return Date.parse(`${date}T00:00`);
}

function getDailyMinutes(logs: Log[], today: string) {
  return calculateRecentActivity(logs, getDayStartMs(today)).days.map((day) => day.minutes);
}

function getWeeklyAttack(logs: Log[], today: string, weekStartsOn: 0 | 1) {
  return calculateRatingTrend(logs, getDayStartMs(today), weekStartsOn).map((week) => week.attack);
}

function describeNewYear() {
  describe('around New Year', () => {
    it('assigns logs at 23:59 and 00:01 to their local days', () => {
      const logs = buildLogs({
        '2026-12-31T23:59': { durationMin: 10 },
        '2027-01-01T00:01': { durationMin: 20 },
      });

      expect(getDailyMinutes(logs, '2027-01-02')).toEqual([0, 0, 0, 0, 10, 20, 0]);
    });

    it('starts the 7-day window at local midnight six days ago', () => {
      const logs = buildLogs({
        '2026-12-26T23:59': { durationMin: 10 },
        '2026-12-27T00:01': { durationMin: 20 },
      });

      expect(getDailyMinutes(logs, '2027-01-02')).toEqual([20, 0, 0, 0, 0, 0, 0]);
    });

    it('ends the 7-day window with today', () => {
      const logs = buildLogs({
        '2027-01-02T23:59': { durationMin: 10 },
        '2027-01-03T00:01': { durationMin: 20 },
      });

      expect(getDailyMinutes(logs, '2027-01-02')).toEqual([0, 0, 0, 0, 0, 0, 10]);
    });

    it('keeps a week that spans two years together', () => {
      const logs = buildLogs({
        '2026-12-31T23:59': { attack: 2 },
        '2027-01-01T00:01': { attack: 5 },
      });

      expect(getWeeklyAttack(logs, '2027-01-09', MONDAY).slice(-3)).toEqual([null, 3.5, null]);
    });

    it('starts the 8-week window at local midnight', () => {
      const logs = buildLogs({
        '2026-11-15T23:59': { attack: 2 },
        '2026-11-16T00:01': { attack: 5 },
      });

      expect(getWeeklyAttack(logs, '2027-01-09', MONDAY)[0]).toBe(5);
    });

    it('excludes the days after today from the current week', () => {
      const logs = buildLogs({
        '2027-01-09T23:59': { attack: 2 },
        '2027-01-10T00:01': { attack: 5 },
      });

      expect(getWeeklyAttack(logs, '2027-01-09', MONDAY).at(-1)).toBe(2);
    });

    it.each([
      ['last30Days', '2026-12-10T23:59', 0],
      ['last30Days', '2026-12-11T00:01', 1],
      ['last30Days', '2027-01-09T23:59', 1],
      ['last30Days', '2027-01-10T00:01', 0],
      ['last12Months', '2026-01-09T23:59', 0],
      ['last12Months', '2026-01-10T00:01', 1],
    ] as const)('filters by %s a log at %s to %p matches', (period, localTime, expectedCount) => {
      const logs = buildLogs({ [localTime]: {} });
      const filter = { ...EMPTY_INSIGHTS_FILTER, period };

      const matches = applyInsightsFilter(logs, filter, getDayStartMs('2027-01-09'));

      expect(matches).toHaveLength(expectedCount);
    });
  });
}

function describeTransition({ saturday, sunday, monday, sundayHourCount }: Transition) {
  describe(`around the ${sundayHourCount}-hour day ${sunday}`, () => {
    const logs = buildLogs({
      [`${saturday}T23:59`]: { durationMin: 1, attack: 1 },
      [`${sunday}T00:01`]: { durationMin: 20, attack: 2 },
      [`${sunday}T23:59`]: { durationMin: 30, attack: 3 },
      [`${monday}T00:01`]: { durationMin: 400, attack: 4 },
    });

    it('runs in a time zone that has this transition', () => {
      expect(differenceInHours(getDayStartMs(monday), getDayStartMs(sunday))).toBe(sundayHourCount);
    });

    it('assigns logs at 23:59 and 00:01 to their local days', () => {
      expect(getDailyMinutes(logs, monday)).toEqual([0, 0, 0, 0, 1, 50, 400]);
    });

    it('splits weeks that start on Monday at local midnight', () => {
      expect(getWeeklyAttack(logs, monday, MONDAY).slice(-2)).toEqual([2, 4]);
    });

    it('splits weeks that start on Sunday at local midnight', () => {
      expect(getWeeklyAttack(logs, monday, SUNDAY).slice(-2)).toEqual([1, 3]);
    });
  });
}

/** Declares the tests of local days and weeks, for the time zone of the calling file. */
export function describeCalendarWindows(transitions: Transition[]) {
  describeNewYear();
  transitions.forEach(describeTransition);
}
