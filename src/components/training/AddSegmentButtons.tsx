import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SEGMENT_COUNT } from '../../domain/training/template';
import {
  getMaxRoundCount,
  suggestNextSegment,
  type SegmentDraft,
} from '../../domain/training/templateDraft';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';
import { RoundsSheet } from './RoundsSheet';
import { SegmentSheet } from './SegmentSheet';

interface AddSegmentButtonsProps {
  /** The segments that the template already has. */
  segments: readonly SegmentDraft[];
  onAdd(segments: SegmentDraft[]): void;
}

export function AddSegmentButtons({ segments, onAdd }: AddSegmentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'segment' | 'rounds' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const maxRoundCount = getMaxRoundCount(segments.length);
  const { kind, seconds } = suggestNextSegment(segments);

  return (
    <>
      <View style={styles.buttons}>
        <Button
          label={t('training.segment.add')}
          icon="add"
          variant="secondary"
          size="small"
          isDisabled={segments.length >= MAX_SEGMENT_COUNT}
          onPress={() => setOpenSheet('segment')}
          style={styles.button}
        />
        <Button
          label={t('training.rounds.add')}
          icon="repeat"
          variant="secondary"
          size="small"
          isDisabled={maxRoundCount === 0}
          onPress={() => setOpenSheet('rounds')}
          style={styles.button}
        />
      </View>
      {maxRoundCount === 0 && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('training.editor.full', { max: MAX_SEGMENT_COUNT })}
        </Text>
      )}
      {openSheet === 'segment' && (
        <SegmentSheet
          title={t('training.segment.newTitle')}
          submitLabel={t('training.add')}
          segment={{ kind, seconds, label: t(`training.kinds.${kind}`) }}
          onSubmit={(segment) => onAdd([segment])}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rounds' && (
        <RoundsSheet maxRoundCount={maxRoundCount} onSubmit={onAdd} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
