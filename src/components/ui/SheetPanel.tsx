import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, radii, spacing, useTheme } from '../../theme';
import { SheetBody } from './SheetBody';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: durationsMs.standard, easing: Easing.out(Easing.cubic) };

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
  const panelOffset = useSharedValue(useSafeAreaFrame().height);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: panelOffset.get() }] }));

  useEffect(() => panelOffset.set(withTiming(0, SLIDE_TIMING)), [panelOffset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => panelOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      panelOffset.set(withTiming(0, SLIDE_TIMING));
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
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
            },
            offsetStyle,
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
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  header: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radii.pill },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
