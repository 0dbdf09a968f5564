import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LiveBout } from '../../domain/bout/liveBout';
import { getFencedMs } from '../../domain/bout/period';
import { getStanding } from '../../domain/bout/standing';
import { getEndReason } from '../../domain/bout/state';
import type { BoutLog } from '../../domain/log/log';
import { calculateBoutTotals, type BoutResult } from '../../domain/log/result';
import { MS_PER_SECOND } from '../../domain/timer';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/formatList';
import { formatClock, formatScore } from '../../i18n/formatNumber';
import { Text } from '../ui';
import { useOpponentHistory } from './useOpponentHistory';
import { useScorerLayout } from './useScorerLayout';

function describeStanding(name: string, bouts: readonly BoutLog[]): string {
  const totals = calculateBoutTotals(bouts);
  const record = formatScore(totals.winCount, totals.lossCount);
  return i18n.t(`scorer.result.${getStanding(totals)}`, { name, record });
}

interface ResultHeadlineProps {
  bout: LiveBout;
  log: BoutLog;
  result: BoutResult;
}

export function ResultHeadline({ bout, log, result }: ResultHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, gap } = useScorerLayout();
  const history = useOpponentHistory(bout.opponentName ?? '');
  const time = formatClock(Math.floor(getFencedMs(bout) / MS_PER_SECOND));
  const reason = log.winReason ?? getEndReason(bout);
  const details = joinDetails([
    reason !== null && reason !== 'target' && t(`scorer.result.reasons.${reason}`),
    t('scorer.result.fencedTime', { time }),
    history && describeStanding(history.opponent.name, [log, ...history.bouts]),
  ]);
  return (
    <View style={{ paddingBottom: gap }}>
      <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
        {t(`fencing.results.${result}`)}
      </Text>
      <Text
        variant={isCompact ? 'caption' : 'body'}
        color="onSurfaceVariant"
        align="center"
        numberOfLines={3}
      >
        {details}
      </Text>
    </View>
  );
}
