interface GlyphPath {
  d: string;
  /** Clockwise degrees around the centre of the 48×48 view box. */
  rotation?: number;
  /** The stroke width relative to the glyph's outline. */
  strokeScale?: number;
  isFilled?: boolean;
}

const CROSSED_WEAPON_PATH = 'M24 34V-2M18.5 39a5.5 5 0 0 1 11 0zM24 39v9';

export type GlyphName =
  'foil' | 'epee' | 'sabre' | 'weapon' | 'blade' | 'mask' | 'bodycord' | 'lame' | 'glove';

export const GLYPH_PATHS: Record<GlyphName, GlyphPath[]> = {
  foil: [
    {
      rotation: 45,
      d: 'M24 35C24 22 24 8 27-3M18.5 38c1-2 3-3 5.5-3s4.5 1 5.5 3zM24 38v9M24 42h3.5M24 47l-3 3',
    },
  ],
  epee: [
    {
      rotation: 45,
      d: 'M24 30V-3M15 38a9 8 0 0 1 18 0zM24 38v10M22.7 49.5a1.3 1.3 0 1 0 2.6 0a1.3 1.3 0 1 0-2.6 0',
    },
  ],
  sabre: [{ rotation: 45, d: 'M24 32V-3M18 35c2-2 4-3 6.5-3 5.5 0 8.5 4 8.5 8.5S29 49 24 49V32' }],
  weapon: [
    { rotation: 42, d: CROSSED_WEAPON_PATH },
    { rotation: -42, d: CROSSED_WEAPON_PATH },
  ],
  blade: [
    {
      rotation: 45,
      strokeScale: 0.77,
      isFilled: true,
      d: 'M26-3C23.5 9 22.8 22 22.8 37h2.4C24.8 22 24.5 9 26-3zM24 37v14',
    },
  ],
  mask: [
    { d: 'M24 4c-7.5 0-12 5.5-12 14 0 9.5 5 17 12 17s12-7.5 12-17c0-8.5-4.5-14-12-14z' },
    { d: 'M15 30l-3 9c3 3 7.5 5 12 5s9-2 12-5l-3-9' },
    {
      strokeScale: 0.46,
      d: 'M24 4v31M19 5c-2 8-2 20 .5 29M29 5c2 8 2 20-.5 29M13 12h22M12 18h24M13 24h22M15.5 30h17',
    },
  ],
  bodycord: [
    { d: 'M6 11h12v7H6zM8.5 11V6M12 11V6M16 11V6M30 30h12v7H30zM33 37v5M39 37v5' },
    { d: 'M12 18v14a6 6 0 0 0 12 0V16a6 6 0 0 1 12 0v14' },
  ],
  lame: [
    { d: 'M19 5h10l1 4 8 2.5c-3 3-3 8-1 11l-2.5 12L24 44l-10.5-9.5L11 22.5c2-3 2-8-1-11L18 9z' },
    { strokeScale: 0.62, d: 'M18 9c3.5 2.5 8.5 2.5 12 0M28.5 10.5V39' },
  ],
  glove: [
    {
      d: 'M17 30l-7.5-9c-1.5-2.5 1.5-4.5 3.5-2.5l3 3V9a2.3 2.3 0 0 1 4.6 0V6.3a2.3 2.3 0 0 1 4.6 0V8a2.3 2.3 0 0 1 4.6 0v4a2.2 2.2 0 0 1 4.4 0v11c0 3-1 5-2.7 7L35 44H13.5z',
    },
    { strokeScale: 0.62, d: 'M17 30.5h14.5M20.6 9v8M25.2 8v9M29.8 12v6M28 35l1 9' },
  ],
};
