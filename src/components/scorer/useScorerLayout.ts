import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Below this safe-area height, the regular layout leaves too little room for the score. */
const MIN_REGULAR_HEIGHT = 690;

interface ScorerLayout {
  isCompact: boolean;
  gap: number;
  clockFontSize: number;
  touchListHeight: number;
  leadChartHeight: number;
  mainButtonSize: 'medium' | 'large';
  secondaryButtonSize: 'small' | 'medium';
}

const REGULAR_LAYOUT: ScorerLayout = {
  isCompact: false,
  gap: 10,
  clockFontSize: 62,
  touchListHeight: 112,
  leadChartHeight: 136,
  mainButtonSize: 'large',
  secondaryButtonSize: 'medium',
};

const COMPACT_LAYOUT: ScorerLayout = {
  isCompact: true,
  gap: 6,
  clockFontSize: 38,
  touchListHeight: 75,
  leadChartHeight: 96,
  mainButtonSize: 'medium',
  secondaryButtonSize: 'small',
};

/** Returns the fixed sizes of an open bout. The score panels take the remaining height. */
export function useScorerLayout(): ScorerLayout {
  const insets = useSafeAreaInsets();
  const safeAreaHeight = useSafeAreaFrame().height - insets.top - insets.bottom;
  return safeAreaHeight < MIN_REGULAR_HEIGHT ? COMPACT_LAYOUT : REGULAR_LAYOUT;
}
