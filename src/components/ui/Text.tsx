import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamilies,
  MAX_FIGURE_SCALE,
  MAX_TEXT_SCALE,
  textVariants,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isFigure = textVariants[variant].fontFamily === fontFamilies.figures;
  return (
    <NativeText
      maxFontSizeMultiplier={isFigure ? MAX_FIGURE_SCALE : MAX_TEXT_SCALE}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
