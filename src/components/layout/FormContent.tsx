import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { Footer } from './Footer';
import { CONTENT_STYLE } from './ScrollContent';
import { useBottomInset } from './useBottomInset';

/** Keeps a focused field's error message or suggestions visible below it. */
const FIELD_CLEARANCE = 56;

interface FormContentProps {
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The scrolling body of a form. The focused field and the footer stay above the keyboard. */
export function FormContent({ footer, scrollRef, children }: FormContentProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  // The keyboard covers the tab bar and the bottom inset, so the footer rises by that much less.
  const coveredHeight = tabBarHeight + Math.max(0, useBottomInset() - spacing.md);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredHeight }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
