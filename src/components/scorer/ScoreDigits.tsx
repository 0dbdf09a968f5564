import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { scoringBoxColors } from '../../theme/scoringBox';
import { SevenSegmentDisplay } from './SevenSegmentDisplay';

const FONT_SIZE_TO_SCREEN_WIDTH = 0.235;
const FONT_SIZE_TO_AVAILABLE_HEIGHT = 0.88;

/** A panel's score, as large as the screen's width and the panel's free height allow. */
export function ScoreDigits({ score }: { score: number }): ReactElement {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const fontSize = Math.min(
    useSafeAreaFrame().width * FONT_SIZE_TO_SCREEN_WIDTH,
    availableHeight * FONT_SIZE_TO_AVAILABLE_HEIGHT,
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a height of 0, which is not a valid font size.
    if (layout.height > 0) setAvailableHeight(layout.height);
  }

  return (
    <View onLayout={handleLayout} style={styles.digits}>
      <SevenSegmentDisplay
        text={String(score)}
        unlitText="88"
        fontSize={Math.ceil(fontSize)}
        color={scoringBoxColors.onPanel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
  },
});
