import { useEffect } from 'react';
import { isClockRunning } from '../../domain/bout/clock';
import { getBoutState } from '../../domain/bout/state';
import { CHECKPOINT_INTERVAL_MS } from '../../domain/timer';
import { useActions, useLiveRecords, useStores } from '../../hooks/useAppStore';
import { useCues } from '../../hooks/useCues';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useTicker } from '../../hooks/useTicker';
import { announceBoutChanges, playBoutCues } from './boutCues';

const EXPIRY_CHECK_INTERVAL_MS = 100;

/** Drives the open bout's expiry, checkpoints, cues and keep-awake, whichever screen has focus. */
export function BoutMonitor(): null {
  const { advanceBout, checkpointBout } = useActions();
  const { liveRecords } = useStores();
  const cues = useCues();
  const isRunning = useLiveRecords(({ liveBout }) => liveBout !== null && isClockRunning(liveBout));
  const isInProgress = useLiveRecords(
    ({ liveBout }) => liveBout !== null && getBoutState(liveBout) !== 'ended',
  );

  useKeepAwake('bout', isInProgress);
  useTicker(advanceBout, isRunning ? EXPIRY_CHECK_INTERVAL_MS : null);
  useTicker(checkpointBout, isRunning ? CHECKPOINT_INTERVAL_MS : null);

  useEffect(
    () =>
      liveRecords.subscribe(({ liveBout: current }, { liveBout: previous }) => {
        if (!previous || !current) return;
        playBoutCues(previous, current, cues);
        announceBoutChanges(previous, current);
      }),
    [liveRecords, cues],
  );

  return null;
}
