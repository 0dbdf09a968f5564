import { hex as calculateContrast } from 'wcag-contrast';
import { darkColors, lightColors, liveColors, tints } from '../colors';

const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'secondary',
  'tertiary',
  'warning',
  'error',
];
const SURFACES = ['background', 'surface', 'surfaceVariant'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => SURFACES.map((background) => [foreground, background])),
  ...Object.values(tints).map(({ foreground, background }) => [foreground, background]),
  ['onSurface', 'surfaceRaised'],
  ['background', 'onSurface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onClock', 'clock'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
  ['live', liveColors],
])('%s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
