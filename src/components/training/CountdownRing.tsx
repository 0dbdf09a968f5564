import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { getSegmentElapsedMs } from '../../domain/training/liveSession';
import type { Segment } from '../../domain/training/template';
import { SESSION_TICK_INTERVAL_MS, useSessionSeconds } from '../../hooks/useSession';
import { useTheme } from '../../theme';
import { SEGMENT_KIND_STYLES } from './segmentKindStyles';

/** In the units of a 100 × 100 view box. */
const CIRCLE = { cx: 50, cy: 50, r: 47.5, strokeWidth: 4.4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  segment: Segment;
  isDimmed: boolean;
}

/** Fills its parent with a ring that empties as the current segment runs. */
export function CountdownRing({ segment, isDimmed }: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const elapsedSeconds = useSessionSeconds(getSegmentElapsedMs, SESSION_TICK_INTERVAL_MS);
  const targetOffset = (CIRCUMFERENCE * elapsedSeconds) / segment.seconds;
  const dashOffset = useSharedValue(targetOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    const timing = { duration: SESSION_TICK_INTERVAL_MS, easing: Easing.linear };
    dashOffset.set(withTiming(targetOffset, timing));
  }, [dashOffset, targetOffset]);

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      style={StyleSheet.absoluteFill}
    >
      <Circle {...CIRCLE} stroke={colors.surfaceVariant} />
      <AnimatedCircle
        {...CIRCLE}
        animatedProps={animatedProps}
        stroke={colors[SEGMENT_KIND_STYLES[segment.kind].color]}
        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
        strokeLinecap="round"
        strokeOpacity={isDimmed ? 0.4 : 1}
        transform="rotate(-90 50 50)"
      />
    </Svg>
  );
}
