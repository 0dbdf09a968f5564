import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RatingName } from '../../../domain/log/log';
import { useScaledWidth } from '../../../hooks/useScaledWidth';
import { formatRating } from '../../../i18n/formatLog';
import { MIN_TOUCH_TARGET, spacing, useTheme } from '../../../theme';
import { Text } from '../../ui';
import type { LogFormProps } from './logForm';

/** The native slider has no unset state, so this position stands for null. */
const UNRATED_POSITION = 0;

/** Below this scaled width, the track needs a line of its own. */
const MIN_INLINE_WIDTH = 360;

interface RatingSliderProps extends LogFormProps {
  name: RatingName | 'intensity';
  label: string;
  max: number;
}

export function RatingSlider({ control, name, label, max }: RatingSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  const rating = field.value ?? null;
  const position = rating ?? UNRATED_POSITION;
  const isStacked = useScaledWidth() < MIN_INLINE_WIDTH;

  const labelText = (
    <Text variant="bodyStrong" style={styles.label}>
      {label}
    </Text>
  );
  const valueText = (
    <Text variant="caption" color="onSurfaceVariant">
      {rating !== null && <Text variant="figureSmall">{rating}</Text>}
      {rating === null ? t('log.notRated') : ` / ${max}`}
    </Text>
  );
  function changePosition(newPosition: number): void {
    field.onChange(newPosition <= UNRATED_POSITION ? null : Math.min(max, newPosition));
  }

  // VoiceOver cannot adjust the native slider, so its parent is the accessible element.
  const slider = (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={formatRating(rating, max)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changePosition(position + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <View aria-hidden>
        <Slider
          minimumValue={UNRATED_POSITION}
          maximumValue={max}
          step={1}
          tapToSeek
          value={position}
          onValueChange={changePosition}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outlineStrong}
          thumbTintColor={rating === null ? colors.onSurfaceVariant : colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );

  if (isStacked) {
    return (
      <View>
        <View style={styles.stackedHeader}>
          {labelText}
          {valueText}
        </View>
        {slider}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {labelText}
      <View style={styles.track}>{slider}</View>
      <View style={styles.value}>{valueText}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stackedHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 30,
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
  },
  label: { minWidth: 78, paddingRight: spacing.sm },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
  // Wider than any value, so that the track does not resize during a drag.
  value: { alignItems: 'flex-end', minWidth: 66 },
});
