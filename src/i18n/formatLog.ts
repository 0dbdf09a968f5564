import type { BoutLog, Log } from '../domain/log/log';
import { calculateBoutTotals, getBoutResult } from '../domain/log/result';
import { joinDetails } from './formatList';
import { formatMinutes, formatScore, formatSigned } from './formatNumber';
import { i18n } from './index';

export type BoutOutcome = Pick<BoutLog, 'myScore' | 'oppScore' | 'winner' | 'winReason'>;

/** "5–3", or null for a bout without a score. */
export function formatBoutScore({ myScore, oppScore }: BoutOutcome): string | null {
  return myScore === null || oppScore === null ? null : formatScore(myScore, oppScore);
}

/** "Victory", "Lost on priority" or "No score" */
export function formatBoutOutcome(outcome: BoutOutcome): string {
  const { winner, winReason } = outcome;
  if (winner !== null && winReason !== null) return i18n.t(`log.decisions.${winReason}.${winner}`);
  const result = getBoutResult(outcome);
  return result === null ? i18n.t('log.noScore') : i18n.t(`fencing.results.${result}`);
}

/** "2 wins, 1 loss · +3", or null if no log has a result. */
export function formatBoutRecord(logs: readonly Log[]): string | null {
  const totals = calculateBoutTotals(logs);
  if (totals.boutCount === 0) return null;
  const resultCounts = (['winCount', 'lossCount', 'drawCount'] as const)
    .filter((countName) => totals[countName] > 0)
    .map((countName) => i18n.t(`fencing.${countName}`, { count: totals[countName] }));
  const differential = totals.differential !== 0 && formatSigned(totals.differential);
  return joinDetails([resultCounts.join(', '), differential]);
}

/** The bout record, or the total duration if there is none. */
export function formatDayTotals(logs: readonly Log[]): string {
  const totalMinutes = logs.reduce((minutes, log) => minutes + log.durationMin, 0);
  return formatBoutRecord(logs) ?? formatMinutes(totalMinutes);
}

/** "4 out of 5" or "Not rated" */
export function formatRating(value: number | null, max: number): string {
  return value === null ? i18n.t('log.notRated') : i18n.t('log.ratingOutOf', { value, max });
}
