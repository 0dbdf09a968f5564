import type { ReactElement } from 'react';
import { getBoutResult } from '../../domain/log/result';
import { formatBoutOutcome, type BoutOutcome } from '../../i18n/formatLog';
import { RESULT_TINTS } from '../common/resultColors';
import { Badge } from '../ui';

export function OutcomeBadge({ outcome }: { outcome: BoutOutcome }): ReactElement {
  const result = getBoutResult(outcome);
  return (
    <Badge text={formatBoutOutcome(outcome)} tint={result ? RESULT_TINTS[result] : 'neutral'} />
  );
}
