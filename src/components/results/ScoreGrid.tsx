import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Fencer } from '../../domain/bout/touch';
import { fencerColors, MIN_TOUCH_TARGET, radii, shadows, spacing, useTheme } from '../../theme';
import { Dot, Text, Touchable } from '../ui';

const COLUMN_COUNT = 6;
const CELL_PADDING = 3;
const TALL_KEY_HEIGHT = 58;

interface ScoreGridProps {
  fencer: Fencer;
  /** Replaces the visible label, for example with the opponent's name. */
  title?: string;
  target: number;
  isCompact: boolean;
  value: number | null;
  onChange(score: number): void;
}

/** One key for each score from 0 to `target`. */
export function ScoreGrid({
  fencer,
  title,
  target,
  isCompact,
  value,
  onChange,
}: ScoreGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(fencer === 'me' ? 'results.myScore' : 'results.opponentScore');
  const scores = Array.from({ length: target + 1 }, (_, score) => score);
  const minHeight = isCompact || scores.length > COLUMN_COUNT ? MIN_TOUCH_TARGET : TALL_KEY_HEIGHT;

  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <View style={styles.title}>
        <Dot color={fencerColors[fencer]} />
        <Text variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.titleText}>
          {title || label}
        </Text>
      </View>
      <View style={styles.grid}>
        {scores.map((score) => {
          const isSelected = score === value;
          const backgroundColor = isSelected ? colors.onSurface : colors.surface;
          return (
            <Touchable
              key={score}
              role="radio"
              label={t('results.scoreOption', { label, score })}
              aria-checked={isSelected}
              onPress={() => onChange(score)}
              style={styles.cell}
            >
              <View
                style={[styles.key, { minHeight, backgroundColor, borderColor: colors.outline }]}
              >
                <Text variant="figure" color={isSelected ? 'background' : 'onSurface'}>
                  {score}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Just under one sixth, so that rounding never wraps the last column.
  cell: { width: '16.66%', padding: CELL_PADDING },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
    boxShadow: shadows.card,
  },
});
