import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineEntry, Touch } from '../../domain/bout/touch';
import { MS_PER_SECOND } from '../../domain/timer';
import { formatCountdown } from '../../i18n/formatCountdown';
import { formatClock, formatScore } from '../../i18n/formatNumber';
import { fencerColors, spacing } from '../../theme';
import { Badge, Dot, Text } from '../ui';
import { getSideNames } from './sideNames';

function formatTouchTime({ remainingMs, clockMs }: Touch): string {
  if (typeof remainingMs === 'number') return formatCountdown(remainingMs);
  return formatClock(Math.floor(clockMs / MS_PER_SECOND));
}

interface TouchRowProps {
  entry: TimelineEntry;
  opponentName: string;
}

export function TouchRow({ entry, opponentName }: TouchRowProps): ReactElement {
  const { t } = useTranslation();
  const { seq, side, isPenalty } = entry.touch;
  const name = getSideNames({ opponentName })[side];
  const score = formatScore(entry.score.me, entry.score.opp);
  const time = formatTouchTime(entry.touch);
  const labelKey = isPenalty ? 'scorer.touches.penaltyRow' : 'scorer.touches.row';
  return (
    <View accessible aria-label={t(labelKey, { seq, name, score, time })} style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant" style={styles.order}>
        {seq}
      </Text>
      <View style={styles.markers}>
        {side !== 'opp' && <Dot color={fencerColors.me} />}
        {side !== 'me' && <Dot color={fencerColors.opp} />}
      </View>
      <View style={styles.scorer}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isPenalty && <Badge text={t('scorer.touches.penalty')} tint="error" />}
      </View>
      <Text variant="figureSmall">{score}</Text>
      <Text variant="caption" color="onSurfaceVariant" align="right" style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 36 },
  order: { minWidth: 18 },
  markers: { flexDirection: 'row', gap: 3, width: 24 },
  scorer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { minWidth: 36, paddingLeft: spacing.xs },
});
