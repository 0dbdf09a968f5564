import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import type { Segment } from '../../domain/training/template';
import { useCues } from '../../hooks/useCues';
import { durationsMs, MIN_TOUCH_TARGET } from '../../theme';
import { Card } from '../ui';
import { SegmentRow, type SegmentRowHandlers } from './SegmentRow';

export type FormScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

interface SortableSegmentListProps extends SegmentRowHandlers {
  segments: Segment[];
  /** The enclosing scroll view, which scrolls while a row is dragged near its edge. */
  scrollRef: FormScrollRef;
}

export function SortableSegmentList({
  segments,
  scrollRef,
  onEdit,
  onOpenMenu,
  onMove,
}: SortableSegmentListProps): ReactElement {
  const { playHaptic } = useCues();
  const lastIndex = segments.length - 1;

  const renderRow = useCallback<SortableGridRenderItem<Segment>>(
    ({ item: { label, kind, seconds }, index }) => (
      <SegmentRow
        label={label}
        kind={kind}
        seconds={seconds}
        index={index}
        isLast={index === lastIndex}
        onEdit={onEdit}
        onOpenMenu={onOpenMenu}
        onMove={onMove}
      />
    ),
    [lastIndex, onEdit, onOpenMenu, onMove],
  );

  return (
    <Card style={styles.card}>
      <Sortable.Grid
        data={segments}
        renderItem={renderRow}
        scrollableRef={scrollRef}
        customHandle
        overDrag="vertical"
        enableActiveItemSnap={false}
        dragActivationDelay={0}
        // Activation takes a frame, in which a quick drag moves further than the default allows.
        dragActivationFailOffset={MIN_TOUCH_TARGET}
        activeItemScale={1.02}
        activationAnimationDuration={durationsMs.fast}
        dropAnimationDuration={durationsMs.standard}
        onDragStart={playHaptic}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
});
