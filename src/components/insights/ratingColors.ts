import type { RatingName } from '../../domain/log/log';
import type { ColorName } from '../../theme';

/** `accent` has too little contrast for text. */
export const RATING_COLORS: Record<RatingName, { line: ColorName; text: ColorName }> = {
  footwork: { line: 'accent', text: 'primary' },
  attack: { line: 'secondary', text: 'secondary' },
  defence: { line: 'tertiary', text: 'tertiary' },
};
