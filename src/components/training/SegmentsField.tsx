import { useCallback, useState, type ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumSegmentSeconds } from '../../domain/training/template';
import type { SegmentDraft, TemplateDraft } from '../../domain/training/templateDraft';
import { formatClock } from '../../i18n/formatNumber';
import { radii, spacing, useTheme } from '../../theme';
import { FieldError, SectionHeader, Text } from '../ui';
import { AddSegmentButtons } from './AddSegmentButtons';
import { DrillPicker } from './DrillPicker';
import { SegmentMenu } from './SegmentMenu';
import { SegmentSheet } from './SegmentSheet';
import { SegmentStrip } from './SegmentStrip';
import { SortableSegmentList, type FormScrollRef } from './SortableSegmentList';

function NoSegments({ hasError }: { hasError: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.placeholder, { borderColor: hasError ? colors.error : colors.outlineStrong }]}
    >
      {hasError ? (
        <FieldError message={t('training.editor.noSegmentsError')} />
      ) : (
        <Text color="onSurfaceVariant" align="center">
          {t('training.editor.noSegments')}
        </Text>
      )}
    </View>
  );
}

interface SegmentsFieldProps {
  control: Control<TemplateDraft>;
  hasError: boolean;
  scrollRef: FormScrollRef;
  onSelectDrill(drill: TemplateDraft): void;
}

/** The segment list of the template form, with every way to add to it and change it. */
export function SegmentsField({
  control,
  hasError,
  scrollRef,
  onSelectDrill,
}: SegmentsFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    fields: segments,
    insert,
    move,
    remove,
    update,
  } = useFieldArray({ control, name: 'segments' });
  const [sheet, setSheet] = useState<{ name: 'menu' | 'edit'; index: number } | null>(null);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const openMenu = useCallback((index: number) => setSheet({ name: 'menu', index }), []);
  const openEditSheet = useCallback((index: number) => setSheet({ name: 'edit', index }), []);
  const closeSheet = (): void => setSheet(null);
  const selectedSegment = sheet && segments[sheet.index];

  const moveSegment = useCallback(
    (fromIndex: number, toIndex: number) => {
      move(fromIndex, toIndex);
      setVisibleIndex(toIndex);
    },
    [move],
  );

  function insertSegments(index: number, newSegments: SegmentDraft[]): void {
    insert(index, newSegments);
    setVisibleIndex(index);
  }

  return (
    <>
      <SectionHeader
        title={t('training.editor.segments')}
        detail={t('training.editor.total', { duration: formatClock(sumSegmentSeconds(segments)) })}
      />
      {segments.length === 0 ? (
        <NoSegments hasError={hasError} />
      ) : (
        <>
          <SegmentStrip segments={segments} height={22} />
          <SortableSegmentList
            segments={segments}
            scrollRef={scrollRef}
            visibleIndex={visibleIndex}
            onVisibleIndexChange={setVisibleIndex}
            onEdit={openEditSheet}
            onOpenMenu={openMenu}
            onMove={moveSegment}
          />
        </>
      )}
      <AddSegmentButtons
        segments={segments}
        onAdd={(newSegments) => insertSegments(segments.length, newSegments)}
      />
      {segments.length === 0 && <DrillPicker onSelect={onSelectDrill} />}
      {selectedSegment && sheet.name === 'menu' && (
        <SegmentMenu
          title={selectedSegment.label}
          index={sheet.index}
          segmentCount={segments.length}
          onEdit={() => openEditSheet(sheet.index)}
          onDuplicate={() => insertSegments(sheet.index + 1, [selectedSegment])}
          onMove={(toIndex) => moveSegment(sheet.index, toIndex)}
          onDelete={() => remove(sheet.index)}
          onClose={closeSheet}
        />
      )}
      {selectedSegment && sheet.name === 'edit' && (
        <SegmentSheet
          title={t('training.segment.editTitle')}
          submitLabel={t('common.done')}
          segment={selectedSegment}
          onSubmit={(segment) => update(sheet.index, segment)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
});
