import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRating } from '../../../i18n/formatLog';
import { radii, useTheme } from '../../../theme';
import { Text } from '../../ui';

interface RatingMeterProps {
  label: string;
  rating: number | null;
  max: number;
}

/** A rating as a bar of `max` steps. Siblings in a row share its width. */
export function RatingMeter({ label, rating, max }: RatingMeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepColors = Array.from({ length: max }, (_, stepIndex) =>
    stepIndex < (rating ?? 0) ? colors.accent : colors.surfaceVariant,
  );
  return (
    <View
      accessible
      aria-label={t('common.labelledValue', { label, value: formatRating(rating, max) })}
      style={styles.meter}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {label} <Text variant="label">{rating ?? '–'}</Text>
      </Text>
      <View style={styles.steps}>
        {stepColors.map((backgroundColor, stepIndex) => (
          <View key={stepIndex} style={[styles.step, { backgroundColor }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, justifyContent: 'space-between', gap: 5 },
  steps: { flexDirection: 'row', gap: 2 },
  step: { flex: 1, height: 6, borderRadius: radii.pill },
});
