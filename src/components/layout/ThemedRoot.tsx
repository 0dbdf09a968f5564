import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from '../../theme';
import { SheetHost } from '../ui/SheetHost';
import { ToastHost } from '../ui/ToastHost';
import { SystemBars } from './SystemBars';

interface ThemedRootProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Resolves the theme, and hosts the system bars, sheets and toasts in it. */
export function ThemedRoot({ appearance, children }: ThemedRootProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <SystemBars />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <SheetHost>{children}</SheetHost>
        <ToastHost />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
