import type { LiveBout } from '../../domain/bout/liveBout';
import type { TouchSide } from '../../domain/bout/touch';
import { i18n } from '../../i18n';

export function getSideNames({
  opponentName,
}: Pick<LiveBout, 'opponentName'>): Record<TouchSide, string> {
  return {
    me: i18n.t('fencing.fencers.me'),
    opp: opponentName ?? i18n.t('fencing.fencers.opp'),
    double: i18n.t('scorer.double'),
  };
}
