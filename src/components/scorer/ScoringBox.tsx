import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutStatus } from '../../domain/bout/state';
import { hasDoubleTouches } from '../../domain/bout/touch';
import { useActions } from '../../hooks/useAppStore';
import { fencerColors } from '../../theme';
import { Dot, Text } from '../ui';
import { BoutClock } from './BoutClock';
import { ClockControls } from './ClockControls';
import { ControlRow } from './ControlRow';
import { MarkerButton } from './MarkerButton';
import { PriorityControls } from './PriorityControls';
import { ScorePanels } from './ScorePanels';
import { TouchListCard } from './TouchListCard';
import { UndoButton } from './UndoButton';
import { useScorerLayout } from './useScorerLayout';

/** The clock, panels and controls of a bout that has not ended. */
export function ScoringBox({ status }: { status: BoutStatus }): ReactElement {
  const { t } = useTranslation();
  const { recordTouch } = useActions();
  const { isCompact } = useScorerLayout();
  return (
    <>
      <BoutClock />
      <ScorePanels status={status} litSide={status.touches.at(-1)?.side} />
      <ControlRow>
        <UndoButton status={status} fillsRow />
        {hasDoubleTouches(status.weapon) && (
          <MarkerButton
            label={t('scorer.double')}
            isDisabled={!status.canScore}
            onPress={() => recordTouch('double')}
          >
            <Dot color={fencerColors.me} />
            <Text variant={isCompact ? 'bodyStrong' : 'subheading'}>{t('scorer.double')}</Text>
            <Dot color={fencerColors.opp} />
          </MarkerButton>
        )}
      </ControlRow>
      {status.state === 'awaitingPriority' ? (
        <PriorityControls status={status} />
      ) : (
        <>
          <TouchListCard status={status} />
          <ClockControls state={status.state} />
        </>
      )}
    </>
  );
}
