import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BoutStatus } from '../../domain/bout/state';
import { FENCERS, type TouchSide } from '../../domain/bout/touch';
import { ControlRow } from './ControlRow';
import { ScorePanel } from './ScorePanel';

interface ScorePanelsProps {
  status: BoutStatus;
  /** "double" lights both lamps. */
  litSide: TouchSide | undefined;
}

export function ScorePanels({ status, litSide }: ScorePanelsProps): ReactElement {
  return (
    <ControlRow style={styles.panels}>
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

const styles = StyleSheet.create({
  panels: { flex: 1 },
});
