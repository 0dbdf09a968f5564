export const lightColors = {
  background: '#F6F8F9',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF1F3',
  /** The selected segment on a `surfaceVariant` track. */
  surfaceRaised: '#FFFFFF',
  onSurface: '#111827',
  onSurfaceVariant: '#5B6472',
  outline: 'rgba(0, 0, 0, 0.07)',
  outlineStrong: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF5EC',
  accent: '#10B981',
  warning: '#A34A08',
  warningContainer: '#FEF1D6',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FDE8E8',
  secondary: '#1D57D8',
  secondaryContainer: '#E3ECFD',
  tertiary: '#7C3AED',
  tertiaryContainer: '#EEE6FD',
  /** The bout clock, rest segments and the pause control. */
  clock: '#FFB020',
  onClock: '#1F1400',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F1729',
  surface: '#172136',
  surfaceVariant: '#223049',
  surfaceRaised: '#3A4B6B',
  onSurface: '#F1F5F9',
  onSurfaceVariant: '#9FAEC3',
  outline: 'rgba(255, 255, 255, 0.08)',
  outlineStrong: 'rgba(255, 255, 255, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  primary: '#34D399',
  onPrimary: '#04241C',
  primaryContainer: '#123A38',
  accent: '#34D399',
  warning: '#FBBF24',
  warningContainer: '#3A3020',
  error: '#F98A8A',
  onError: '#33090D',
  errorContainer: '#40222F',
  secondary: '#7FB4FB',
  secondaryContainer: '#1B3156',
  tertiary: '#B9A2FB',
  tertiaryContainer: '#2E2A56',
  clock: lightColors.clock,
  onClock: lightColors.onClock,
};

export const liveColors: Colors = {
  ...darkColors,
  background: '#080D0C',
  surface: '#141B19',
  surfaceVariant: '#212927',
  surfaceRaised: '#3B4643',
  onSurface: '#FAFAF7',
  onSurfaceVariant: '#A2ABA7',
  outline: 'rgba(255, 255, 255, 0.1)',
  primaryContainer: '#10352A',
};

/** Touch markers: the same in every theme. */
export const fencerColors = { me: '#E5303C', opp: '#17B252' };

/** Foreground and background pairs for badges, tiles and banners. */
export const tints = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  secondary: { foreground: 'secondary', background: 'secondaryContainer' },
  tertiary: { foreground: 'tertiary', background: 'tertiaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tint = keyof typeof tints;
