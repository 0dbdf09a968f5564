import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildTimeline, calculateScore } from '../../../domain/bout/touch';
import type { BoutLog } from '../../../domain/log/log';
import { formatBoutScore } from '../../../i18n/formatLog';
import { formatScore } from '../../../i18n/formatNumber';
import { LeadChart } from '../../scorer/LeadChart';
import { TouchRow } from '../../scorer/TouchRow';
import { Card, CardHeader, Divider, Notice } from '../../ui';

function ScoreMismatchNotice({ log }: { log: BoutLog }): ReactElement | null {
  const { t } = useTranslation();
  const { me, opp } = calculateScore(log.touches);
  if (me === log.myScore && opp === log.oppScore) return null;
  const score = formatBoutScore(log);
  return (
    <Notice
      title={t('log.detail.mismatchTitle', { score: formatScore(me, opp) })}
      detail={
        score === null
          ? t('log.detail.mismatchWithoutScore')
          : t('log.detail.mismatchDetail', { score })
      }
    />
  );
}

interface TimelineCardProps {
  log: BoutLog;
  opponentName: string;
}

export function TimelineCard({ log, opponentName }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader
        title={t('log.detail.timeline')}
        detail={t('log.detail.touchCount', { count: log.touches.length })}
      />
      <ScoreMismatchNotice log={log} />
      <LeadChart touches={log.touches} opponentName={opponentName} />
      <View>
        {buildTimeline(log.touches).map((entry, entryIndex) => (
          <Fragment key={entryIndex}>
            <Divider />
            <TouchRow entry={entry} opponentName={opponentName} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
