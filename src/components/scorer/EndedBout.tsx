import type { ReactElement } from 'react';
import { convertBoutToLog } from '../../domain/bout/boutLog';
import type { BoutStatus } from '../../domain/bout/state';
import { getBoutResult } from '../../domain/log/result';
import { useLiveRecords } from '../../hooks/useAppStore';
import { Card } from '../ui';
import { LeadChart } from './LeadChart';
import { ResultControls } from './ResultControls';
import { ResultHeadline } from './ResultHeadline';
import { ScorePanels } from './ScorePanels';
import { getSideNames } from './sideNames';
import { useScorerLayout } from './useScorerLayout';

const LIT_SIDES = { win: 'me', loss: 'opp', draw: 'double' } as const;

/** The result, which stays until it is saved or discarded. */
export function EndedBout({ status }: { status: BoutStatus }): ReactElement | null {
  const { leadChartHeight, gap } = useScorerLayout();
  const bout = useLiveRecords((records) => records.liveBout);
  if (!bout) return null;

  const log = convertBoutToLog(bout);
  const result = getBoutResult(log) ?? 'draw';
  return (
    <>
      <ResultHeadline bout={bout} log={log} result={result} />
      <ScorePanels status={status} litSide={LIT_SIDES[result]} />
      {bout.touches.length > 0 && (
        <Card style={{ height: leadChartHeight, paddingVertical: gap }}>
          <LeadChart touches={bout.touches} opponentName={getSideNames(bout).opp} />
        </Card>
      )}
      <ResultControls status={status} log={log} />
    </>
  );
}
