import { createContext, useContext } from 'react';
import { darkColors, lightColors, liveColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };
/** For a bout or session in progress, whatever the appearance preference. */
export const liveTheme: Theme = { colors: liveColors, isDark: true };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
