import type { HeadToHead } from '../domain/opponent/headToHead';
import { joinDetails } from './formatList';
import { formatSigned } from './formatNumber';
import { i18n } from './index';

/** "Left-handed · 15 bouts · 1 draw" */
export function formatOpponentDetails({ opponent, loggedBoutCount, totals }: HeadToHead): string {
  return joinDetails([
    opponent.hand && i18n.t(`opponents.handedness.${opponent.hand}`),
    loggedBoutCount === 0
      ? i18n.t('opponents.noBouts')
      : i18n.t('fencing.boutCount', { count: loggedBoutCount }),
    totals.drawCount > 0 && i18n.t('fencing.drawCount', { count: totals.drawCount }),
  ]);
}

/** "Moreau, 15 bouts, 10 wins, 5 losses, differential +14" */
export function formatHeadToHeadLabel({ opponent, loggedBoutCount, totals }: HeadToHead): string {
  return [
    opponent.name,
    i18n.t('fencing.boutCount', { count: loggedBoutCount }),
    i18n.t('fencing.winCount', { count: totals.winCount }),
    i18n.t('fencing.lossCount', { count: totals.lossCount }),
    i18n.t('opponents.differentialLabel', { differential: formatSigned(totals.differential) }),
  ].join(', ');
}
