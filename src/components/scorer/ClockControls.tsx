import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutState } from '../../domain/bout/state';
import { useActions } from '../../hooks/useAppStore';
import { Button, DoubleTapGuard, usePressGuard } from '../ui';
import { ControlRow } from './ControlRow';
import { useScorerLayout } from './useScorerLayout';

function SkipBreakButton(): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  const { mainButtonSize } = useScorerLayout();
  const isGuarded = usePressGuard();
  return (
    <Button
      label={t('scorer.clock.skipBreak')}
      icon="play-skip-forward"
      variant="inverse"
      size={mainButtonSize}
      isDisabled={isGuarded}
      onPress={() => dispatchBoutEvent({ type: 'skipBreak' })}
      fillsRow
    />
  );
}

export function ClockControls({ state }: { state: BoutState }): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  const { mainButtonSize, secondaryButtonSize } = useScorerLayout();
  const isRunning = state === 'running';
  return (
    <ControlRow>
      <Button
        label={t('scorer.clock.endBout')}
        variant="secondary"
        size={secondaryButtonSize}
        onPress={() => dispatchBoutEvent({ type: 'end' })}
      />
      {state === 'break' ? (
        <SkipBreakButton />
      ) : (
        <Button
          label={t(isRunning ? 'scorer.clock.pause' : 'scorer.clock.start')}
          icon={isRunning ? 'pause' : 'play'}
          variant={isRunning ? 'clock' : 'primary'}
          size={mainButtonSize}
          onPress={() => dispatchBoutEvent({ type: isRunning ? 'pauseClock' : 'startClock' })}
          fillsRow
        />
      )}
      {state !== 'break' && <DoubleTapGuard />}
    </ControlRow>
  );
}
