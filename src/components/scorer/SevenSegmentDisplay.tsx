import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies } from '../../theme';
import { Text } from '../ui';

const GLOW_RADIUS_RATIO = 0.2;
const GLOW_ALPHA_HEX = '80';
const LINE_HEIGHT_RATIO = 1.1;

interface SevenSegmentDisplayProps {
  text: string;
  /** Every segment of the display, such as "88". `text` is right-aligned over it. */
  unlitText: string;
  fontSize: number;
  /** A six-digit hexadecimal colour. */
  color: string;
}

export function SevenSegmentDisplay({
  text,
  unlitText,
  fontSize,
  color,
}: SevenSegmentDisplayProps): ReactElement {
  const glowRadius = Math.round(fontSize * GLOW_RADIUS_RATIO);
  const digitStyle = {
    color,
    fontFamily: fontFamilies.sevenSegment,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    // A native text view clips its shadow to its bounds. The container's margin cancels this.
    padding: glowRadius,
  };
  const glowStyle = { textShadowColor: `${color}${GLOW_ALPHA_HEX}`, textShadowRadius: glowRadius };
  return (
    <View style={{ margin: -glowRadius }}>
      <Text aria-hidden allowFontScaling={false} style={[digitStyle, styles.unlit]}>
        {unlitText}
      </Text>
      <Text allowFontScaling={false} style={[digitStyle, glowStyle, styles.lit]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unlit: { opacity: 0.1 },
  lit: { position: 'absolute', top: 0, right: 0, textShadowOffset: { width: 0, height: 0 } },
});
