import { SECONDS_PER_MINUTE } from '../domain/timer';
import { formatMinutes } from './formatNumber';
import { i18n } from './index';

/** "45 s" below one minute, otherwise the nearest minute: "12 min". */
export function formatLength(seconds: number): string {
  if (seconds < SECONDS_PER_MINUTE) return i18n.t('training.seconds', { seconds });
  return formatMinutes(Math.round(seconds / SECONDS_PER_MINUTE));
}
