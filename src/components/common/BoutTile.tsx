import type { ReactElement } from 'react';
import type { BoutLog } from '../../domain/log/log';
import { getBoutResult } from '../../domain/log/result';
import { Tile } from '../ui';
import { Glyph } from './Glyph';
import { ResultTile } from './ResultTile';

/** The result of `bout`, or its weapon if it has no result. */
export function BoutTile({ bout }: { bout: BoutLog }): ReactElement {
  const result = getBoutResult(bout);
  if (result) return <ResultTile result={result} />;
  return (
    <Tile>
      <Glyph name={bout.weapon} color="onSurfaceVariant" />
    </Tile>
  );
}
