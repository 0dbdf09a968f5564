import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { liveTheme, ThemeContext } from '../../theme';
import { Screen } from './Screen';
import { SystemBars } from './SystemBars';

/** A `Screen` in the live theme, with light system bars while it has focus. */
export function LiveScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={liveTheme}>
      {isFocused && <SystemBars />}
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}
