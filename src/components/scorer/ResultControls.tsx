import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutStatus } from '../../domain/bout/state';
import { inheritLocationAndGear } from '../../domain/log/day';
import type { BoutLog } from '../../domain/log/log';
import { showToast } from '../../hooks/showToast';
import { useActions, useStores } from '../../hooks/useAppStore';
import { Button } from '../ui';
import { ControlRow } from './ControlRow';
import { UndoButton } from './UndoButton';
import { usePressGuard } from './usePressGuard';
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

  async function saveBout(): Promise<void> {
    const completeLog = inheritLocationAndGear(log, logbook.getState());
    const isSaved = await saveLog({ log: completeLog, opponentName });
    if (isSaved) showToast('success', t('scorer.result.saved'));
  }

  return (
    <>
      <ControlRow>
        <UndoButton status={status} />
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
          onPress={() => navigation.navigate('LogEditor', { draft: { log, opponentName } })}
          fillsRow
        />
      </ControlRow>
    </>
  );
}
