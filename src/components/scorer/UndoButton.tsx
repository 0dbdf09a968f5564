import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutStatus } from '../../domain/bout/state';
import { useActions } from '../../hooks/useAppStore';
import { Button } from '../ui';
import { useScorerLayout } from './useScorerLayout';

interface UndoButtonProps {
  status: BoutStatus;
  fillsRow?: boolean;
}

export function UndoButton({ status, fillsRow }: UndoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  const { secondaryButtonSize } = useScorerLayout();
  return (
    <Button
      label={t('scorer.undo')}
      icon="arrow-undo-outline"
      variant="secondary"
      size={secondaryButtonSize}
      isDisabled={!status.canUndo}
      onPress={() => dispatchBoutEvent({ type: 'undo' })}
      fillsRow={fillsRow}
    />
  );
}
