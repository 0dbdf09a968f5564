import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardColor } from '../../domain/bout/card';
import { penaltyCardColors, scoringBoxColors } from '../../theme/scoringBox';
import { Text } from '../ui';

interface CardMarkerProps {
  color: CardColor;
  cardCount?: number;
}

/** A referee's card. It shows `cardCount` from two cards. */
export function CardMarker({ color, cardCount = 1 }: CardMarkerProps): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: penaltyCardColors[color] }]}>
      {cardCount > 1 && (
        <Text variant="badge" color="background" allowFontScaling={false}>
          {cardCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 15,
    height: 20,
    // The border separates a red card from the red panel.
    borderWidth: 1.5,
    borderColor: scoringBoxColors.onPanel,
    borderRadius: 3,
  },
});
