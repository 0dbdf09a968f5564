import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutStatus } from '../../domain/bout/state';
import { Button } from '../ui';
import { DiscardBoutSheet } from './boutSheets';
import { useScorerLayout } from './useScorerLayout';

export function DiscardButton({ status }: { status: BoutStatus }): ReactElement {
  const { t } = useTranslation();
  const { secondaryButtonSize } = useScorerLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('scorer.result.discard')}
        variant="secondary"
        size={secondaryButtonSize}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DiscardBoutSheet status={status} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
