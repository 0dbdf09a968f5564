import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FENCERS, type Fencer } from '../../domain/bout/touch';
import { buildOptions, Field, SegmentedControl } from '../ui';

interface PriorityWinnerFieldProps {
  /** Null is a draw. */
  value: Fencer | null;
  onChange(winner: Fencer | null): void;
}

export function PriorityWinnerField(props: PriorityWinnerFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('fencing.priorityWinner');
  const options = buildOptions([null, ...FENCERS], (fencer) =>
    t(`fencing.priorityWinners.${fencer ?? 'none'}`),
  );
  return (
    <Field label={label}>
      <SegmentedControl {...props} label={label} options={options} />
    </Field>
  );
}
