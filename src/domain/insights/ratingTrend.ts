import { endOfDay } from 'date-fns/endOfDay';
import { endOfWeek } from 'date-fns/endOfWeek';
import { min } from 'date-fns/min';
import { startOfWeek, type StartOfWeekOptions } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { getLogsInInterval } from '../log/interval';
import { RATING_NAMES, type Log, type RatingName } from '../log/log';

const WEEK_COUNT = 8;

/** The mean of each rating, or null if no log of that week has the rating. */
export interface WeekRatings extends Record<RatingName, number | null> {
  weekStartMs: number;
}

function calculateMeanRating(logs: readonly Log[], name: RatingName): number | null {
  const ratings = logs.map((log) => log[name]).filter((rating) => rating !== null);
  if (ratings.length === 0) return null;
  return ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length;
}

/** Returns eight local weeks, oldest first. The last one ends with the day of `todayMs`. */
export function calculateRatingTrend(
  logs: readonly Log[],
  todayMs: number,
  weekStartsOn: StartOfWeekOptions['weekStartsOn'],
): WeekRatings[] {
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const dayInWeek = subWeeks(todayMs, WEEK_COUNT - 1 - weekIndex);
    const weekStart = startOfWeek(dayInWeek, { weekStartsOn });
    const weekEnd = min([endOfWeek(dayInWeek, { weekStartsOn }), endOfDay(todayMs)]);
    const weekLogs = getLogsInInterval(logs, weekStart, weekEnd);
    return {
      weekStartMs: weekStart.getTime(),
      footwork: calculateMeanRating(weekLogs, 'footwork'),
      attack: calculateMeanRating(weekLogs, 'attack'),
      defence: calculateMeanRating(weekLogs, 'defence'),
    };
  });
}

export function hasRatings(week: WeekRatings): boolean {
  return RATING_NAMES.some((name) => week[name] !== null);
}
