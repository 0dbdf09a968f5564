import type { ReactElement } from 'react';
import type { BoutStatus } from '../../domain/bout/state';
import { FENCERS, type TouchSide } from '../../domain/bout/touch';
import { ControlRow, rowStyles } from './ControlRow';
import { ScorePanel } from './ScorePanel';

interface ScorePanelsProps {
  status: BoutStatus;
  /** "double" lights both lamps. */
  litSide: TouchSide | undefined;
}

export function ScorePanels({ status, litSide }: ScorePanelsProps): ReactElement {
  return (
    <ControlRow style={rowStyles.fill}>
      {FENCERS.map((fencer) => (
        <ScorePanel
          key={fencer}
          status={status}
          fencer={fencer}
          isLit={litSide === fencer || litSide === 'double'}
        />
      ))}
    </ControlRow>
  );
}
