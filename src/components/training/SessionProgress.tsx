import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getSegmentElapsedMs,
  getSessionElapsedMs,
  type LiveSession,
} from '../../domain/training/liveSession';
import { sumSegmentSeconds } from '../../domain/training/template';
import { useSessionSeconds } from '../../hooks/useSession';
import { formatClock } from '../../i18n/formatNumber';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { SegmentStrip } from './SegmentStrip';

function LabelledTime({ label, seconds }: { label: string; seconds: number }): ReactElement {
  const { t } = useTranslation();
  const value = formatClock(seconds);
  return (
    <View accessible aria-label={t('common.labelledValue', { label, value })} style={styles.time}>
      <Text variant="overline" color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}

/** `pendingSeconds` is the full length of the current segment and all later ones. */
function SessionTimes({ pendingSeconds }: { pendingSeconds: number }): ReactElement {
  const { t } = useTranslation();
  const elapsedSeconds = useSessionSeconds(getSessionElapsedMs);
  const remainingSeconds = pendingSeconds - useSessionSeconds(getSegmentElapsedMs);
  return (
    <View style={styles.times}>
      <LabelledTime label={t('training.session.elapsed')} seconds={elapsedSeconds} />
      <LabelledTime label={t('training.session.remaining')} seconds={remainingSeconds} />
    </View>
  );
}

export function SessionProgress({
  segments,
  segmentIndex,
}: Pick<LiveSession, 'segments' | 'segmentIndex'>): ReactElement {
  return (
    <View style={styles.progress}>
      <SegmentStrip segments={segments} isDimmed={(index) => index > segmentIndex} />
      <SessionTimes pendingSeconds={sumSegmentSeconds(segments.slice(segmentIndex))} />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the segment toast, which then covers this block instead of the label below it.
  progress: { gap: spacing.xs, minHeight: 60, paddingTop: spacing.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  time: { flexDirection: 'row', flexShrink: 1, alignItems: 'baseline', gap: spacing.sm },
  label: { flexShrink: 1 },
});
