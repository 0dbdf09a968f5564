import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { ThemeContext, useTheme } from '../../theme';
import { SheetHostContext } from './SheetHost';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet that is open while it is mounted. `SheetHost` renders the content, which keeps
 * the theme of this position in the tree but no other context of the screen. Props reach it one
 * commit late, so a text input must subscribe to its value inside the sheet, as `Controller` does.
 */
export function Sheet(props: SheetProps): null {
  const id = useId();
  const theme = useTheme();
  const setSheet = useContext(SheetHostContext);
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(props.onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setSheet(id, null);
  }, [id, setSheet]);

  useLayoutEffect(() => {
    setSheet(
      id,
      <ThemeContext value={theme}>
        <SheetPanel {...props} />
      </ThemeContext>,
    );
  }, [id, setSheet, theme, props]);

  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return null;
}
