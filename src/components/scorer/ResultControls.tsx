import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutStatus } from '../../domain/bout/state';
import { inheritLocationAndGear } from '../../domain/log/day';
import type { LogDraft } from '../../domain/log/draft';
import type { BoutLog } from '../../domain/log/log';
import { showToast } from '../../hooks/showToast';
import { useActions, useStores } from '../../hooks/useAppStore';
import { Button, usePressGuard } from '../ui';
import { ControlRow } from './ControlRow';
import { DiscardButton } from './DiscardButton';
import { UndoButton } from './UndoButton';
import { useScorerLayout } from './useScorerLayout';

interface ResultControlsProps {
  status: BoutStatus;
  log: BoutLog;
}

export function ResultControls({ status, log }: ResultControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logbook } = useStores();
  const { saveLog, dispatchBoutEvent } = useActions();
  const { mainButtonSize, secondaryButtonSize } = useScorerLayout();
  const isGuarded = usePressGuard();
  const { opponentName } = status;

  function buildDraft(): LogDraft {
    return { log: inheritLocationAndGear(log, logbook.getState()), opponentName };
  }

  async function saveBout(): Promise<void> {
    const isSaved = await saveLog(buildDraft());
    if (isSaved) showToast('success', t('scorer.result.saved'));
  }

  return (
    <>
      <ControlRow>
        {status.canUndo ? <UndoButton status={status} /> : <DiscardButton status={status} />}
        <Button
          label={t('scorer.result.saveAndNext')}
          variant="secondary"
          size={secondaryButtonSize}
          isDisabled={isGuarded}
          onPress={saveBout}
          fillsRow
        />
      </ControlRow>
      <ControlRow>
        {status.canResume && (
          <Button
            label={t('scorer.result.resume')}
            variant="secondary"
            size={secondaryButtonSize}
            isDisabled={isGuarded}
            onPress={() => dispatchBoutEvent({ type: 'resume' })}
          />
        )}
        <Button
          label={t('scorer.result.createLog')}
          variant="inverse"
          size={mainButtonSize}
          isDisabled={isGuarded}
          onPress={() => navigation.navigate('LogEditor', { draft: buildDraft() })}
          fillsRow
        />
      </ControlRow>
    </>
  );
}
