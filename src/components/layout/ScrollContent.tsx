import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

export const CONTENT_STYLE = {
  gap: spacing.md,
  paddingTop: spacing.xs,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: spacing.lg,
} satisfies ViewStyle;

/** The scrolling body of a screen without text inputs. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = CONTENT_STYLE.paddingBottom + useBottomInset();
  return (
    <ScrollView contentContainerStyle={[CONTENT_STYLE, { paddingBottom }]}>{children}</ScrollView>
  );
}
