import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Segment } from '../../domain/training/template';
import { useTheme } from '../../theme';
import { SEGMENT_KIND_STYLES } from './segmentKindStyles';

const MAX_GAP = 2;
/** Gaps narrow as segments are added, so that together they stay within this width. */
const MAX_TOTAL_GAP = 64;

interface SegmentStripProps {
  segments: readonly Pick<Segment, 'kind' | 'seconds'>[];
  height?: number;
  isDimmed?(segmentIndex: number): boolean;
}

/** One bar for each segment, coloured by its kind and as wide as its share of the time. */
export function SegmentStrip({ segments, height = 8, isDimmed }: SegmentStripProps): ReactElement {
  const { colors } = useTheme();
  const gap = Math.min(MAX_GAP, Math.floor(MAX_TOTAL_GAP / segments.length));
  return (
    <View aria-hidden style={[styles.strip, { height, gap }]}>
      {segments.map(({ kind, seconds }, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[
            { flex: seconds, backgroundColor: colors[SEGMENT_KIND_STYLES[kind].color] },
            gap > 0 && styles.separateBar,
            isDimmed?.(segmentIndex) && styles.dimmedBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', overflow: 'hidden', borderRadius: 3 },
  separateBar: { minWidth: 2, borderRadius: 3 },
  dimmedBar: { opacity: 0.25 },
});
