import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme';

/** Contrasts the system's bars with the theme. The instance that mounted last takes precedence. */
export function SystemBars(): ReactElement {
  const contentStyle = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
