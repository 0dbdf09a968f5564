import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPartNumbers } from '../../domain/backup/compactPart';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Icon, Text, Tile, Touchable } from '../ui';

function PartTile({ partNumber, isDone }: { partNumber: number; isDone: boolean }): ReactElement {
  return (
    <Tile tint={isDone ? 'primary' : 'neutral'} size={MIN_TOUCH_TARGET}>
      <Text variant="figureSmall" color={isDone ? 'primary' : 'onSurfaceVariant'}>
        {partNumber}
      </Text>
      {isDone && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={18} color="primary" />
        </View>
      )}
    </Tile>
  );
}

interface PartGridProps {
  partCount: number;
  doneNumbers: readonly number[];
  getLabel(partNumber: number, isDone: boolean): string;
  onPress?(partNumber: number): void;
}

/** A numbered tile for each part of a compact backup. */
export function PartGrid({
  partCount,
  doneNumbers,
  getLabel,
  onPress,
}: PartGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {listPartNumbers(partCount).map((partNumber) => {
        const isDone = doneNumbers.includes(partNumber);
        const label = getLabel(partNumber, isDone);
        const tile = <PartTile partNumber={partNumber} isDone={isDone} />;
        return onPress ? (
          <Touchable key={partNumber} label={label} onPress={() => onPress(partNumber)}>
            {tile}
          </Touchable>
        ) : (
          <View key={partNumber} accessible aria-label={label}>
            {tile}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingVertical: spacing.xs },
  checkmark: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
