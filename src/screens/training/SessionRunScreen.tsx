import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { LiveScreen } from '../../components/layout';
import { SessionResult } from '../../components/training/SessionResult';
import { SessionTimer, type TimerStatus } from '../../components/training/SessionTimer';
import { findById } from '../../domain/records';
import type { Template } from '../../domain/training/template';
import { useActions, useLiveRecords, useLogbook } from '../../hooks/useAppStore';
import { useSessionStatus } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

function getReadyStatus({ name, segments }: Template): TimerStatus {
  return { state: 'ready', templateName: name, segments, segmentIndex: 0 };
}

export function SessionRunScreen({ navigation, route }: ScreenProps<'SessionRun'>): ReactElement {
  const { startSession } = useActions();
  const status = useSessionStatus();
  const endedSession = useLiveRecords(({ liveSession }) =>
    liveSession?.isEnded ? liveSession : null,
  );
  const [readyTemplateId, setReadyTemplateId] = useState(route.params?.templateId);
  const readyTemplate = useLogbook(({ templates }) => findById(templates, readyTemplateId));
  const timerStatus = status ?? (readyTemplate && getReadyStatus(readyTemplate));
  const hasContent = timerStatus !== undefined;

  // The session was logged or discarded. `target` pops this route even if the Log editor is on top.
  useEffect(() => {
    if (hasContent) return;
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }, [hasContent, navigation]);

  function handleStart(): void {
    if (readyTemplate) startSession(readyTemplate);
    setReadyTemplateId(undefined);
  }

  return (
    <LiveScreen>
      {endedSession ? (
        <SessionResult session={endedSession} />
      ) : (
        timerStatus && <SessionTimer status={timerStatus} onStart={handleStart} />
      )}
    </LiveScreen>
  );
}
