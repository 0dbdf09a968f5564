import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../domain/training/template';
import { formatRecentDay } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatList';
import { radii, spacing, useTheme } from '../../theme';
import { Card, Icon, IconButton, preventUnitWrapping, Text, Touchable } from '../ui';
import { describeSegments } from './describeSegments';
import { SegmentStrip } from './SegmentStrip';

const CARD_PADDING = 14;
const BUTTON_SIZE = 44;

interface TemplateCardProps {
  template: Template;
  lastRunAt: string | undefined;
  todayMs: number;
  onOpen(): void;
  onOpenMenu(): void;
}

export function TemplateCard({
  template: { name, segments },
  lastRunAt,
  todayMs,
  onOpen,
  onOpenMenu,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lastRun = lastRunAt
    ? t('training.list.lastRun', { day: formatRecentDay(lastRunAt, todayMs) })
    : t('training.list.notRun');
  const details = joinDetails([describeSegments(segments), lastRun]);

  return (
    <View>
      <Touchable label={`${name}, ${details}`} onPress={onOpen} onLongPress={onOpenMenu}>
        <Card style={styles.card}>
          <View style={styles.header}>
            <View style={styles.texts}>
              <Text variant="subheading">{name}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {preventUnitWrapping(details)}
              </Text>
            </View>
            <View style={[styles.playMarker, { backgroundColor: colors.primaryContainer }]}>
              <Icon name="play" size={20} color="primary" />
            </View>
          </View>
          <SegmentStrip segments={segments} />
        </Card>
      </Touchable>
      {/* A sibling, because a screen reader cannot reach a button inside another button. */}
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          size={BUTTON_SIZE}
          label={t('training.list.options', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: CARD_PADDING },
  header: { flexDirection: 'row', gap: BUTTON_SIZE + spacing.xs },
  texts: { flex: 1, justifyContent: 'center' },
  playMarker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    paddingLeft: 2,
    borderRadius: radii.pill,
  },
  menuButton: {
    position: 'absolute',
    top: CARD_PADDING,
    right: CARD_PADDING + BUTTON_SIZE + spacing.xs,
  },
});
