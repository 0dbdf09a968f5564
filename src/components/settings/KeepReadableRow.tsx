import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Logbook } from '../../domain/logbook';
import { ConfirmSheet } from '../ui';
import { ActionRow } from './ActionRow';
import { CountTable } from './CountTable';

interface KeepReadableRowProps {
  logbook: Logbook;
  onKeep(): Promise<unknown>;
}

export function KeepReadableRow({ logbook, onKeep }: KeepReadableRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon="arrow-forward-circle-outline"
        title={t('settings.recovery.keep.action')}
        hint={t('settings.recovery.keep.hint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.recovery.keep.title')}
          message={t('settings.recovery.keep.message')}
          confirmLabel={t('settings.recovery.keep.confirm')}
          isDestructive
          onConfirm={onKeep}
          onClose={() => setIsConfirming(false)}
        >
          <CountTable columns={[{ title: t('settings.recovery.readable'), logbook }]} />
        </ConfirmSheet>
      )}
    </>
  );
}
