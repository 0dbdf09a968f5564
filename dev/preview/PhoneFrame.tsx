import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_HEIGHT = 780;
const FRAME_MARGIN = 16;

const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Gives the app a phone's insets, and centres it at a phone's size in a wide window. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const windowSize = useWindowDimensions();
  const backgroundColor = useColorScheme() === 'dark' ? '#2A3140' : '#DEE3EA';
  const isWideWindow = windowSize.width > MAX_PHONE_WIDTH;
  const framedHeight = Math.min(PHONE_SIZE.height, windowSize.height - 2 * FRAME_MARGIN);
  const { width, height } = isWideWindow ? { ...PHONE_SIZE, height: framedHeight } : windowSize;

  return (
    <View style={[styles.page, { backgroundColor }]}>
      <View style={[{ width, height }, isWideWindow && styles.frame]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext
            value={height < MIN_NOTCHED_HEIGHT ? STATUS_BAR_INSETS : NOTCHED_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden', borderRadius: 28, boxShadow: '0 12px 48px rgba(0, 0, 0, 0.3)' },
});
