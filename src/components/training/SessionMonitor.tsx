import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECKPOINT_INTERVAL_MS } from '../../domain/timer';
import { getCurrentSegment, type LiveSession } from '../../domain/training/liveSession';
import {
  detectSessionEvent,
  getCountdownSecond,
  type SessionEvent,
} from '../../domain/training/sessionEvents';
import { showToast } from '../../hooks/showToast';
import { useActions, useStores } from '../../hooks/useAppStore';
import { useCues } from '../../hooks/useCues';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useOpenSessionLog } from '../../hooks/useOpenSessionLog';
import { useServices } from '../../hooks/useServices';
import { SESSION_TICK_INTERVAL_MS, useSessionStatus } from '../../hooks/useSession';
import { useTicker } from '../../hooks/useTicker';
import { joinDetails } from '../../i18n/formatList';
import { formatClock } from '../../i18n/formatNumber';

const VIBRATION_PULSE_COUNTS = { rest: 1, work: 2, end: 3 };

/** The screens that never hold unsaved input, in a form or in a sheet. */
const INTERRUPTIBLE_ROUTE_NAMES = [
  'SessionRun',
  'Training',
  'Log',
  'Insights',
  'Bag',
  'LogDetail',
  'DaySummary',
  'Opponents',
  'OpponentDetail',
  'GearLogs',
];

/** Advances and checkpoints a running session, and plays its 3-2-1 ticks. */
function useSessionTicks(isRunning: boolean): void {
  const { advanceSession, sendSessionCommand } = useActions();
  const { liveRecords } = useStores();
  const { clock } = useServices();
  const cues = useCues();
  const lastCountdownSecondRef = useRef<number | null>(null);

  function handleTick(): void {
    advanceSession();
    const { liveSession } = liveRecords.getState();
    const countdownSecond = liveSession && getCountdownSecond(liveSession, clock.getTimeMs());
    if (countdownSecond && countdownSecond !== lastCountdownSecondRef.current)
      cues.playTone('tick');
    lastCountdownSecondRef.current = countdownSecond;
  }

  useTicker(handleTick, isRunning ? SESSION_TICK_INTERVAL_MS : null);
  // A ticker also fires when the app moves to the background.
  useTicker(() => sendSessionCommand('checkpoint'), isRunning ? CHECKPOINT_INTERVAL_MS : null);
}

function useSessionEvents(onEvent: (event: SessionEvent, session: LiveSession) => void): void {
  const { liveRecords } = useStores();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      liveRecords.subscribe(({ liveSession }, previous) => {
        const event = liveSession && detectSessionEvent(previous.liveSession, liveSession);
        if (event) handleEvent(event, liveSession);
      }),
    [liveRecords],
  );
}

/** Drives the open session and signals its events, whichever screen is showing. */
export function SessionMonitor(): null {
  const { t } = useTranslation();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const { liveRecords } = useStores();
  const cues = useCues();
  const openSessionLog = useOpenSessionLog();
  const state = useSessionStatus()?.state;

  function playSignal(name: keyof typeof VIBRATION_PULSE_COUNTS): void {
    cues.playHaptic();
    cues.vibrate(VIBRATION_PULSE_COUNTS[name]);
    cues.playTone(name);
  }

  function canInterruptScreen(): boolean {
    const routeName = navigationContainer?.getCurrentRoute()?.name ?? '';
    if (routeName === 'Scorer') return liveRecords.getState().liveBout === null;
    return INTERRUPTIBLE_ROUTE_NAMES.includes(routeName);
  }

  function handleEvent(event: SessionEvent, session: LiveSession): void {
    const { label, kind, seconds } = getCurrentSegment(session);
    switch (event) {
      case 'started':
        playSignal(kind);
        break;
      case 'segmentChanged':
        playSignal(kind);
        showToast(
          'info',
          joinDetails([t('training.session.segmentToast', { label }), formatClock(seconds)]),
        );
        break;
      case 'expired':
        playSignal('end');
        if (canInterruptScreen()) openSessionLog();
        else showToast('success', t('training.result.complete'), t('training.result.logLater'));
        break;
      case 'finishedEarly':
        openSessionLog();
        break;
    }
  }

  useKeepAwake('session', state === 'running' || state === 'paused');
  useSessionTicks(state === 'running');
  useSessionEvents(handleEvent);
  return null;
}
