import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIGURE_SCALE, radii, useTheme } from '../../theme';
import { Icon, Text } from '../ui';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

/** The initial of `name` in a circle. */
export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  const backgroundColor = useTheme().colors.tertiaryContainer;
  const diameter = isLarge ? 56 : 44;
  const initial = LETTER_OR_DIGIT.exec(name)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      {initial ? (
        <Text
          variant={isLarge ? 'heading' : 'buttonLarge'}
          color="tertiary"
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person-outline" color="tertiary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
