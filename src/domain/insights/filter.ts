import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';
import type { Weapon } from '../fields';
import { getLogsInInterval } from '../log/interval';
import type { Log, Stage } from '../log/log';

export const PERIODS = ['last30Days', 'last12Months'] as const;
type Period = (typeof PERIODS)[number];

const PERIOD_DURATIONS = { last30Days: { days: 30 }, last12Months: { months: 12 } };

/** A null field matches every log. */
export interface InsightsFilter {
  period: Period | null;
  weapon: Weapon | null;
  /** Training logs have no stage, so any stage excludes them. */
  stage: Stage | null;
}

export const EMPTY_INSIGHTS_FILTER: InsightsFilter = { period: null, weapon: null, stage: null };

/** A period consists of whole local days, of which today is the last. */
function getLogsInPeriod(logs: readonly Log[], period: Period, todayMs: number): Log[] {
  const firstDay = addDays(sub(todayMs, PERIOD_DURATIONS[period]), 1);
  return getLogsInInterval(logs, startOfDay(firstDay), endOfDay(todayMs));
}

/** `logs` is sorted newest first. */
export function applyInsightsFilter(
  logs: readonly Log[],
  { period, weapon, stage }: InsightsFilter,
  todayMs: number,
): readonly Log[] {
  let matches = period ? getLogsInPeriod(logs, period, todayMs) : logs;
  if (weapon) matches = matches.filter((log) => log.weapon === weapon);
  if (stage) matches = matches.filter((log) => log.kind === 'bout' && log.stage === stage);
  return matches;
}
