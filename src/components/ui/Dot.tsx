import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';

/** A colour key. It always accompanies a name, because colour alone is not accessible. */
export function Dot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
