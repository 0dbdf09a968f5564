import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LiveBout } from '../../domain/bout/liveBout';
import { getPeriodLimitMs, getPeriodRemainingMs } from '../../domain/bout/period';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/timer';
import { useActions, useLiveRecords } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { formatClock } from '../../i18n/formatNumber';
import { ConfirmSheet, Divider } from '../ui';
import type { BoutSheetProps } from './boutSheets';
import { StepperRow } from './StepperRow';

function roundUpToSecond(durationMs: number): number {
  return Math.ceil(durationMs / MS_PER_SECOND) * MS_PER_SECOND;
}

function CorrectionForm({ bout, onClose }: { bout: LiveBout; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { dispatchBoutEvent } = useActions();
  const [remainingMs, setRemainingMs] = useState(() =>
    roundUpToSecond(getPeriodRemainingMs(bout, clock.getTimeMs())),
  );
  const time = formatClock(remainingMs / MS_PER_SECOND);
  const [minutesText, secondsText] = time.split(':');
  // Both steppers change one value, so that the seconds carry into the minutes.
  const stepperProps = {
    value: remainingMs,
    range: { min: 0, max: getPeriodLimitMs(bout) },
    onChange: setRemainingMs,
  };

  function applyCorrection(): void {
    onClose();
    dispatchBoutEvent({ type: 'correctClock', remainingMs });
  }

  return (
    <ConfirmSheet
      title={t('scorer.menu.correctClock')}
      message={t('scorer.clockCorrection.message')}
      confirmLabel={t('scorer.clockCorrection.confirm', { time })}
      onConfirm={applyCorrection}
      onClose={onClose}
    >
      <View>
        <StepperRow
          {...stepperProps}
          label={t('scorer.clockCorrection.minutes')}
          step={MS_PER_MINUTE}
          valueText={minutesText}
        />
        <Divider />
        <StepperRow
          {...stepperProps}
          label={t('scorer.clockCorrection.seconds')}
          step={MS_PER_SECOND}
          valueText={secondsText}
        />
      </View>
    </ConfirmSheet>
  );
}

export function ClockCorrectionSheet({ onClose }: BoutSheetProps): ReactElement | null {
  const bout = useLiveRecords((records) => records.liveBout);
  return bout && <CorrectionForm bout={bout} onClose={onClose} />;
}
