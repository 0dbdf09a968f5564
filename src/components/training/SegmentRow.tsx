import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import type { SegmentDraft } from '../../domain/training/templateDraft';
import { formatClock } from '../../i18n/formatNumber';
import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../../theme';
import { Badge, Divider, Icon, IconButton, Text, Touchable, useIsCompactScreen } from '../ui';
import { SEGMENT_KIND_STYLES } from './segmentKindStyles';

export interface SegmentRowHandlers {
  onEdit(index: number): void;
  onOpenMenu(index: number): void;
  onMove(fromIndex: number, toIndex: number): void;
}

interface SegmentRowProps extends SegmentDraft, SegmentRowHandlers {
  index: number;
  isLast: boolean;
}

/** Memoised on primitive props, so that a change to one of 200 segments renders one row. */
export const SegmentRow = memo(function SegmentRow({
  label,
  kind,
  seconds,
  index,
  isLast,
  onEdit,
  onOpenMenu,
  onMove,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  const position = index + 1;
  const kindName = t(`training.kinds.${kind}`);
  const duration = formatClock(seconds);
  const moveActions = [
    ...(index === 0 ? [] : [{ name: 'moveUp', label: t('training.segment.moveUp') }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('training.segment.moveDown') }]),
  ];

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1);
  }

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {index > 0 && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t('training.segment.reorder', { label })}
          accessibilityActions={moveActions}
          onAccessibilityAction={handleMoveAction}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" color="onSurfaceVariant" />
        </View>
      </Sortable.Handle>
      <Touchable
        label={t('training.segment.summary', { position, label, kind: kindName, duration })}
        onPress={() => onEdit(index)}
        style={styles.summary}
      >
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
        <View style={isCompact ? styles.stackedValues : styles.values}>
          <Badge text={kindName} tint={SEGMENT_KIND_STYLES[kind].tint} />
          <Text variant="figureSmall" align="center" style={styles.duration}>
            {duration}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('training.segment.options', { position })}
          onPress={() => onOpenMenu(index)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 58, borderRadius: radii.card },
  divider: { position: 'absolute', top: 0, left: 14, right: 14 },
  handle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  label: { flex: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedValues: { flexDirection: 'column-reverse', alignItems: 'center' },
  duration: { minWidth: 36 },
  menuButton: { justifyContent: 'center', paddingRight: 2 },
});
