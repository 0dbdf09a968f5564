import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCurrentSegment, type SessionState } from '../../domain/training/liveSession';
import { useActions } from '../../hooks/useAppStore';
import type { SessionPosition } from '../../hooks/useSession';
import { MAX_FIGURE_SCALE, SCREEN_MARGIN, spacing } from '../../theme';
import { useBottomInset } from '../layout';
import { Text, useIsCompactScreen } from '../ui';
import { CountdownDial } from './CountdownDial';
import { describeSegments } from './describeSegments';
import { NextSegment } from './NextSegment';
import { SessionControls } from './SessionControls';
import { SessionHeader } from './SessionHeader';
import { SessionProgress } from './SessionProgress';

export interface TimerStatus extends SessionPosition {
  /** 'ready' shows a template before its session starts. */
  state: SessionState | 'ready';
}

interface SessionTimerProps {
  status: TimerStatus;
  onStart(): void;
}

export function SessionTimer({ status, onStart }: SessionTimerProps): ReactElement {
  const { t } = useTranslation();
  const { sendSessionCommand } = useActions();
  const isCompact = useIsCompactScreen();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  const { state, templateName, segments, segmentIndex } = status;
  const segment = getCurrentSegment(status);

  return (
    <>
      {state === 'ready' ? (
        <SessionHeader title={templateName} subtitle={describeSegments(segments)} />
      ) : (
        <SessionHeader
          title={templateName}
          subtitle={t('training.session.position', {
            position: segmentIndex + 1,
            total: segments.length,
          })}
          onFinish={() => sendSessionCommand('finish')}
        />
      )}
      <View style={[styles.content, { paddingBottom, gap: isCompact ? spacing.sm : spacing.lg }]}>
        <SessionProgress segments={segments} segmentIndex={segmentIndex} />
        <View style={!isCompact && styles.twoLineLabel}>
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            align="center"
            numberOfLines={2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          >
            {segment.label}
          </Text>
        </View>
        <CountdownDial segment={segment} isPaused={state === 'paused'} />
        <NextSegment segment={segments[segmentIndex + 1]} />
        <SessionControls
          isStarted={state !== 'ready'}
          isRunning={state === 'running'}
          hasPreviousSegment={segmentIndex > 0}
          isCompact={isCompact}
          onStart={onStart}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  // Reserves two lines, so that the dial keeps its size when the label changes.
  twoLineLabel: { justifyContent: 'center', minHeight: 92, marginVertical: -spacing.sm },
});
