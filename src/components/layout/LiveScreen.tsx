import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { liveTheme, ThemeContext } from '../../theme';
import { Screen } from './Screen';

/** A `Screen` in the live theme, with a light status bar while it has focus. */
export function LiveScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={liveTheme}>
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}
