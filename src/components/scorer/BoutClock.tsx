import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getClockRemainingMs, isClockRunning } from '../../domain/bout/clock';
import type { LiveBout } from '../../domain/bout/liveBout';
import { getPeriodNumber } from '../../domain/bout/period';
import { getBoutCapabilities, getBoutState } from '../../domain/bout/state';
import { useActions, useLiveRecords } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClockValue';
import { i18n } from '../../i18n';
import { formatCountdown } from '../../i18n/formatCountdown';
import { joinDetails } from '../../i18n/formatList';
import { radii, useTheme } from '../../theme';
import { scoringBoxColors } from '../../theme/scoringBox';
import { Text, Touchable } from '../ui';
import { SevenSegmentDisplay } from './SevenSegmentDisplay';
import { useScorerLayout } from './useScorerLayout';

/** Half of the smallest displayed unit, so that no tenth is skipped. */
const TICK_INTERVAL_MS = 50;

function describePeriod(bout: LiveBout): string | null {
  if (bout.priority !== null) return i18n.t('scorer.clock.extraTime');
  if (bout.periodCount === 1) return null;
  const periodNumber = getPeriodNumber(bout);
  return i18n.t('scorer.clock.period', { periodNumber, periodCount: bout.periodCount });
}

function describeBreak(bout: LiveBout): string {
  const detail = isClockRunning(bout)
    ? i18n.t('scorer.clock.nextPeriod', { periodNumber: getPeriodNumber(bout) + 1 })
    : i18n.t('scorer.clock.paused');
  return joinDetails([i18n.t('scorer.clock.break'), detail]);
}

function describeClock(bout: LiveBout): string {
  const state = getBoutState(bout);
  if (bout.isDoubleAnnulled) return i18n.t('scorer.clock.doubleAnnulled');
  if (state === 'awaitingPriority') return i18n.t('scorer.clock.awaitingPriority');
  if (state === 'break') return describeBreak(bout);
  const stateKey = state === 'running' ? 'scorer.clock.running' : 'scorer.clock.paused';
  return joinDetails([describePeriod(bout), i18n.t(stateKey)]);
}

function ClockFace({ bout }: { bout: LiveBout }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clockFontSize, gap } = useScorerLayout();
  const { dispatchBoutEvent } = useActions();
  const isRunning = isClockRunning(bout);
  const time = useClockValue(
    (nowMs) => formatCountdown(getClockRemainingMs(bout, nowMs)),
    isRunning ? TICK_INTERVAL_MS : null,
  );
  const isDisabled = !getBoutCapabilities(bout).canToggleClock;
  const caption = describeClock(bout);
  const runningColor = bout.breakTimer ? colors.secondary : colors.clock;
  const borderColor = bout.isDoubleAnnulled ? colors.warning : colors.outline;
  return (
    <Touchable
      label={t('scorer.clock.label', { time, caption })}
      isDisabled={isDisabled}
      onPress={() => dispatchBoutEvent({ type: isRunning ? 'pauseClock' : 'startClock' })}
      style={[
        styles.face,
        { borderColor, gap: gap / 2, paddingVertical: gap },
        isDisabled && styles.undimmed,
      ]}
    >
      <SevenSegmentDisplay
        text={time}
        unlitText={time.includes(':') ? '8:88' : '88.8'}
        fontSize={clockFontSize}
        color={isRunning ? runningColor : colors.onSurface}
      />
      <Text
        variant="overline"
        color={bout.isDoubleAnnulled ? 'warning' : 'onSurfaceVariant'}
        numberOfLines={1}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

/** The only part of the scoring box that re-renders on a tick or a checkpoint. */
export function BoutClock(): ReactElement | null {
  const bout = useLiveRecords((records) => records.liveBout);
  return bout && <ClockFace bout={bout} />;
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.panel,
    backgroundColor: scoringBoxColors.clockFace,
  },
  undimmed: { opacity: 1 },
});
