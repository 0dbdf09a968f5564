import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints, useTheme, type Tint } from '../../theme';
import { Text } from './Text';

interface BadgeProps {
  text: string;
  tint?: Tint;
}

export function Badge({ text, tint = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tints[tint];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
});
