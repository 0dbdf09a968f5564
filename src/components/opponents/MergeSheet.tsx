import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBoutsAgainst } from '../../domain/opponent/history';
import { planMerge } from '../../domain/opponent/merge';
import { HANDS, type Opponent } from '../../domain/opponent/opponent';
import { showToast } from '../../hooks/showToast';
import { useActions, useStores } from '../../hooks/useAppStore';
import { buildOptions, ConfirmSheet, Field, Notice, SegmentedControl, Text } from '../ui';

export interface MergeRequest {
  /** The opponent that the merge deletes, with any unsaved hand and scouting note. */
  source: Opponent;
  target: Opponent;
}

interface MergeSheetProps extends MergeRequest {
  onMerged(): void;
  onClose(): void;
}

export function MergeSheet({ source, target, onMerged, onClose }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { logbook } = useStores();
  const { mergeOpponents } = useActions();
  const { mergedOpponent, hasHandConflict, excessNoteLength } = planMerge(source, target);
  const [hand, setHand] = useState(mergedOpponent.hand);
  // Read once, because the count drops to 0 while the merge is being written.
  const [boutCount] = useState(() => getBoutsAgainst(logbook.getState().logs, source.id).length);
  const isNoteTooLong = excessNoteLength > 0;

  async function confirmMerge(): Promise<void> {
    if (!(await mergeOpponents(source.id, { ...mergedOpponent, hand }))) return;
    onMerged();
    showToast('success', t('opponents.merge.done', { name: target.name }));
  }

  return (
    <ConfirmSheet
      title={t('opponents.merge.title', { name: target.name })}
      message={t('opponents.merge.message', { count: boutCount, source: source.name })}
      confirmLabel={t('opponents.merge.confirm')}
      isConfirmDisabled={isNoteTooLong}
      onConfirm={confirmMerge}
      onClose={onClose}
    >
      {isNoteTooLong ? (
        <Notice
          icon="alert-circle-outline"
          title={t('opponents.merge.noteTooLong')}
          detail={t('opponents.merge.noteExcess', { count: excessNoteLength })}
        />
      ) : (
        <Text color="onSurfaceVariant">{t('opponents.merge.consequence')}</Text>
      )}
      {hasHandConflict && !isNoteTooLong && (
        <Field label={t('opponents.merge.handConflict')}>
          <SegmentedControl
            label={t('opponents.editor.hand')}
            options={buildOptions(HANDS, (value) => t(`opponents.editor.hands.${value}`))}
            value={hand}
            onChange={setHand}
          />
        </Field>
      )}
    </ConfirmSheet>
  );
}
