import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tints, useTheme, type Tint } from '../../theme';

const CORNER_RATIO = 0.27;

interface TileProps {
  tint?: Tint;
  size?: number;
  children: ReactNode;
}

/** A tinted rounded square behind an icon, glyph or letter. */
export function Tile({ tint = 'neutral', size = 44, children }: TileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[tints[tint].background];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * CORNER_RATIO, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
