import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { scoringBoxColors } from '../../theme/scoringBox';
import { SevenSegmentDisplay } from './SevenSegmentDisplay';
import { useScorerLayout } from './useScorerLayout';

const DIGIT_SIZE_TO_WIDTH_RATIO = 0.6;
const DIGIT_SIZE_TO_HEIGHT_RATIO = 0.88;

/** Scales the digits to the space that the panel has left. */
export function ScoreDigits({ score }: { score: number }): ReactElement {
  const [fontSize, setFontSize] = useState(useScorerLayout().initialScoreFontSize);

  function fitDigits({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const maxFontSize = Math.min(
      layout.width * DIGIT_SIZE_TO_WIDTH_RATIO,
      layout.height * DIGIT_SIZE_TO_HEIGHT_RATIO,
    );
    // A hidden tab reports an empty layout.
    if (maxFontSize > 0) setFontSize(Math.ceil(maxFontSize));
  }

  return (
    <View onLayout={fitDigits} style={styles.digits}>
      <SevenSegmentDisplay
        text={String(score)}
        unlitText="88"
        fontSize={fontSize}
        color={scoringBoxColors.onPanel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
