import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BoutStatus } from '../../domain/bout/state';
import { buildTimeline } from '../../domain/bout/touch';
import { Divider } from '../ui';
import { getSideNames } from './sideNames';
import { TouchRow } from './TouchRow';

/** The touches of the open bout, newest first. */
export function TouchList({ status }: { status: BoutStatus }): ReactElement {
  const entries = buildTimeline(status.touches).reverse();
  const opponentName = getSideNames(status).opp;
  return (
    <View>
      {entries.map((entry, rowIndex) => (
        <Fragment key={entry.touch.seq}>
          {rowIndex > 0 && <Divider />}
          <TouchRow entry={entry} opponentName={opponentName} />
        </Fragment>
      ))}
    </View>
  );
}
