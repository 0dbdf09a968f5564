import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Segment } from '../../domain/training/template';
import { joinDetails } from '../../i18n/formatList';
import { formatClock } from '../../i18n/formatNumber';
import { spacing, useTheme } from '../../theme';
import { Card, Dot, Icon, Text } from '../ui';
import { SEGMENT_KIND_STYLES } from './segmentKindStyles';

/** `segment` is undefined during the last segment. */
export function NextSegment({ segment }: { segment: Segment | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('training.session.next');
  const name = segment?.label ?? t('training.session.noNext');
  const duration = segment && formatClock(segment.seconds);
  return (
    <Card
      accessible
      aria-label={t('common.labelledValue', { label, value: joinDetails([name, duration]) })}
      style={styles.card}
    >
      <Text variant="overline" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      {segment ? (
        <Dot color={colors[SEGMENT_KIND_STYLES[segment.kind].color]} />
      ) : (
        <Icon name="flag" size={16} color="onSurfaceVariant" />
      )}
      <Text variant="buttonLarge" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="figureSmall">{duration}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  label: { marginRight: spacing.xs },
  name: { flex: 1 },
});
