import { calculateWinRate, type WinRecord } from '../domain/log/result';
import { i18n } from './index';

/** "62%". A share that is listed has at least one log, so 0 is written "<1%". */
export function formatShare(percentage: number): string {
  return percentage === 0 ? '<1%' : `${percentage}%`;
}

/** The nearest percentage, or a dash if `record` has no bouts. */
export function formatWinRate(record: WinRecord): string {
  const winRate = calculateWinRate(record);
  return winRate === null ? i18n.t('insights.noValue') : `${winRate}%`;
}
