import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePressGuard } from './usePressGuard';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * A transparent overlay that covers its parent briefly after mount. It absorbs the second tap of a
 * double tap on the control that the parent replaced. Render it as the last child.
 */
export function DoubleTapGuard(): ReactElement | null {
  const isGuarded = usePressGuard(DOUBLE_TAP_TIMEOUT_MS);
  if (!isGuarded) return null;
  return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
