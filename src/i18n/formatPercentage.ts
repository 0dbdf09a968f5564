import { calculateWinRate, type WinRecord } from '../domain/log/result';
import { i18n } from './index';

/** "62%". `percentage` is `count` of `totalCount`, rounded; only none is 0% and only all is 100%. */
export function formatPercentage(percentage: number, count: number, totalCount: number): string {
  if (percentage === 0 && count > 0) return '<1%';
  if (percentage === 100 && count < totalCount) return '>99%';
  return `${percentage}%`;
}

/** "62%", or a dash if `record` has no bouts. */
export function formatWinRate(record: WinRecord): string {
  const winRate = calculateWinRate(record);
  if (winRate === null) return i18n.t('insights.noValue');
  return formatPercentage(winRate, record.winCount, record.boutCount);
}
