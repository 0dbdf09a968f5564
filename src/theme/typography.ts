import type { TextStyle } from 'react-native';

/** One family name for each weight, because fonts are loaded at runtime. */
export const fontFamilies = {
  regular: 'Barlow-Regular',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  figures: 'BarlowCondensed-SemiBold',
  sevenSegment: 'DSEG7Classic-Bold',
};

export const MAX_TEXT_SCALE = 1.5;
export const MAX_FIGURE_SCALE = 1.2;

const { regular, semiBold, bold, figures } = fontFamilies;

export const textVariants = {
  display: { fontFamily: bold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  buttonLarge: { fontFamily: semiBold, fontSize: 19, lineHeight: 24 },
  subheading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  figureSmall: { fontFamily: figures, fontSize: 20, lineHeight: 24 },
  figure: { fontFamily: figures, fontSize: 26, lineHeight: 32 },
  figureLarge: { fontFamily: figures, fontSize: 30, lineHeight: 36 },
  figureHero: { fontFamily: figures, fontSize: 52, lineHeight: 62 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
