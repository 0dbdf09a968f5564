import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs, lightTheme, radii, shadows, useTheme } from '../../theme';
import { Icon, ListRow, Touchable, type IconName } from '../ui';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TIMING = { duration: durationsMs.fast };

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, because a native one is too small a target for a gloved hand. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.accent : colors.outlineStrong;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Touchable role="switch" label={title} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        title={title}
        leading={<Icon name={icon} />}
        trailing={
          <Animated.View style={[styles.track, trackStyle]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </Animated.View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: lightTheme.colors.surface,
    boxShadow: shadows.raised,
  },
});
