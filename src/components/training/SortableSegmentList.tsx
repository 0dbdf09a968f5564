import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import type { Segment } from '../../domain/training/template';
import { useCues } from '../../hooks/useCues';
import { durationsMs, MIN_TOUCH_TARGET } from '../../theme';
import { Card, ChoiceChips, type Option } from '../ui';
import { SegmentRow, type SegmentRowHandlers } from './SegmentRow';

/** The sortable grid is not virtualised, so a longer template is shown one page at a time. */
const PAGE_SIZE = 40;

export type FormScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

/** Each option's value is the index of the first segment on its page. */
function buildPageOptions(segmentCount: number): Option<number>[] {
  return Array.from({ length: Math.ceil(segmentCount / PAGE_SIZE) }, (_, pageIndex) => {
    const startIndex = pageIndex * PAGE_SIZE;
    const firstPosition = startIndex + 1;
    const lastPosition = Math.min(startIndex + PAGE_SIZE, segmentCount);
    const label =
      firstPosition === lastPosition ? `${lastPosition}` : `${firstPosition}–${lastPosition}`;
    return { value: startIndex, label };
  });
}

interface SortableSegmentListProps extends SegmentRowHandlers {
  segments: Segment[];
  /** The enclosing scroll view, which scrolls while a row is dragged near its edge. */
  scrollRef: FormScrollRef;
  /** The list shows the page that contains this index. */
  visibleIndex: number;
  onVisibleIndexChange(index: number): void;
}

export function SortableSegmentList({
  segments,
  scrollRef,
  visibleIndex,
  onVisibleIndexChange,
  onEdit,
  onOpenMenu,
  onMove,
}: SortableSegmentListProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useCues();
  const lastIndex = segments.length - 1;
  const startIndex = Math.floor(Math.min(visibleIndex, lastIndex) / PAGE_SIZE) * PAGE_SIZE;

  const renderRow = useCallback<SortableGridRenderItem<Segment>>(
    ({ item: { label, kind, seconds }, index }) => (
      <SegmentRow
        label={label}
        kind={kind}
        seconds={seconds}
        index={startIndex + index}
        isLast={startIndex + index === lastIndex}
        onEdit={onEdit}
        onOpenMenu={onOpenMenu}
        onMove={onMove}
      />
    ),
    [startIndex, lastIndex, onEdit, onOpenMenu, onMove],
  );

  return (
    <>
      {segments.length > PAGE_SIZE && (
        <ChoiceChips
          label={t('training.editor.segments')}
          options={buildPageOptions(segments.length)}
          value={startIndex}
          onChange={onVisibleIndexChange}
        />
      )}
      <Card style={styles.card}>
        <Sortable.Grid
          key={startIndex}
          data={segments.slice(startIndex, startIndex + PAGE_SIZE)}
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
          onDragEnd={({ fromIndex, toIndex }) =>
            onMove(startIndex + fromIndex, startIndex + toIndex)
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
});
