import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RatingName } from '../../../domain/log/log';
import { formatRating } from '../../../i18n/formatLog';
import { MIN_TOUCH_TARGET, useTheme } from '../../../theme';
import { Text } from '../../ui';
import type { LogFormProps } from './logForm';

/** The native slider has no unset state, so this position stands for null. */
const UNRATED_POSITION = 0;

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
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: formatRating(rating, max) }}
        minimumValue={UNRATED_POSITION}
        maximumValue={max}
        step={1}
        tapToSeek
        value={rating ?? UNRATED_POSITION}
        onValueChange={(position) =>
          field.onChange(position === UNRATED_POSITION ? null : position)
        }
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outlineStrong}
        thumbTintColor={rating === null ? colors.onSurfaceVariant : colors.primary}
        style={styles.slider}
      />
      <Text variant="caption" color="onSurfaceVariant" align="right" style={styles.value}>
        {rating !== null && <Text variant="figureSmall">{rating}</Text>}
        {rating === null ? t('log.notRated') : ` / ${max}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  label: { minWidth: 78, paddingRight: 8 },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
  // A fixed width keeps the track from resizing during a drag.
  value: { width: 66 },
});
