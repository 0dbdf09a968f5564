import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { spacing } from '../../theme';
import { getFocusedInput } from './TextInput';

/** The scrolling content of a sheet, which shrinks when the keyboard opens. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // Android's scroll view does this itself when its size changes.
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    getFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + spacing.md - layout.height;
      if (overflow > 0) scrollRef.current?.scrollTo({ y: overflow, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
