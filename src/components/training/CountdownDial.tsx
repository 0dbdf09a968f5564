import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { getSegmentElapsedMs } from '../../domain/training/liveSession';
import type { Segment } from '../../domain/training/template';
import { useSessionSeconds } from '../../hooks/useSession';
import { formatClock } from '../../i18n/formatNumber';
import { MAX_FIGURE_SCALE } from '../../theme';
import { Text } from '../ui';
import { CountdownRing } from './CountdownRing';
import { SEGMENT_KIND_STYLES } from './segmentKindStyles';

/** Used until the first layout. */
const INITIAL_DIAMETER = 200;
/** Font size × character count ÷ diameter, at which the digits span the inside of the ring. */
const DIGIT_FIT_RATIO = 1.76;
const DIGIT_LINE_HEIGHT_RATIO = 1.15;

interface CountdownDigitsProps {
  segmentSeconds: number;
  diameter: number;
}

function CountdownDigits({ segmentSeconds, diameter }: CountdownDigitsProps): ReactElement {
  const { t } = useTranslation();
  const duration = formatClock(segmentSeconds - useSessionSeconds(getSegmentElapsedMs));
  const fontSize = (diameter * DIGIT_FIT_RATIO) / duration.length;
  return (
    <Text
      role="timer"
      aria-label={t('training.session.timeLeft', { duration })}
      variant="figureHero"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * DIGIT_LINE_HEIGHT_RATIO }}
    >
      {duration}
    </Text>
  );
}

interface CountdownDialProps {
  segment: Segment;
  isPaused: boolean;
}

/** The current segment's countdown inside its ring, as large as the available space allows. */
export function CountdownDial({ segment, isPaused }: CountdownDialProps): ReactElement {
  const { t } = useTranslation();
  const [diameter, setDiameter] = useState(INITIAL_DIAMETER);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.min(layout.width, layout.height));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[styles.dial, { width: diameter, height: diameter }]}>
        <CountdownRing segment={segment} isDimmed={isPaused} />
        <Text
          variant="subheading"
          color={isPaused ? 'onSurface' : SEGMENT_KIND_STYLES[segment.kind].color}
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={styles.kind}
        >
          {isPaused ? t('training.session.paused') : t(`training.kinds.${segment.kind}`)}
        </Text>
        <CountdownDigits segmentSeconds={segment.seconds} diameter={diameter} />
        <Text color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
          {t('training.session.segmentLength', { duration: formatClock(segment.seconds) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  kind: { letterSpacing: 2, textTransform: 'uppercase' },
});
