import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, radii, spacing, useTheme } from '../../theme';
import { SheetBody } from './SheetBody';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  message?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  message,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: durationsMs.fast }));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(durationsMs.fast)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Touchable
          label={t('common.close')}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          entering={FadeInDown.duration(durationsMs.standard)}
          style={styles.shrinkable}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              {
                backgroundColor: colors.surface,
                paddingBottom: Math.max(insets.bottom, spacing.lg),
              },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={[styles.handle, { backgroundColor: colors.outlineStrong }]} />
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <SheetBody>
              {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
              {children}
            </SheetBody>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  header: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radii.pill },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
