import type { Stage } from '../log/log';

export const BOUT_FORMATS = ['practice', 'pool', 'elimination'] as const;
export type BoutFormat = (typeof BOUT_FORMATS)[number];

/** Article numbers refer to the FIE technical rules. */
interface FormatRules {
  stage: Stage;
  /** The values that selecting the format fills in. */
  preset: { target: number; limitMinutes: number; periodCount: number };
  /** The bout can have several periods with breaks between them (t.39). */
  hasPeriods: boolean;
  /** A touch or a card stops the clock (t.37). */
  stopsClockOnTouch: boolean;
  /** A level score leads to priority, and a double touch cannot end the bout level (t.38, t.40). */
  requiresWinner: boolean;
  hasCards: boolean;
}

const COMPETITION_RULES = { stopsClockOnTouch: true, requiresWinner: true, hasCards: true };

export const FORMAT_RULES: Record<BoutFormat, FormatRules> = {
  practice: {
    stage: 'training_bout',
    preset: { target: 5, limitMinutes: 3, periodCount: 1 },
    hasPeriods: false,
    stopsClockOnTouch: false,
    requiresWinner: false,
    hasCards: false,
  },
  pool: {
    stage: 'pool',
    preset: { target: 5, limitMinutes: 3, periodCount: 1 },
    hasPeriods: false,
    ...COMPETITION_RULES,
  },
  elimination: {
    stage: 'de',
    preset: { target: 15, limitMinutes: 3, periodCount: 3 },
    hasPeriods: true,
    ...COMPETITION_RULES,
  },
};
