import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/layout';
import { CopyBackupRows } from '../../components/settings/CopyBackupRows';
import { DeleteAllDataRow } from '../../components/settings/DeleteAllDataRow';
import { KeepReadableRow } from '../../components/settings/KeepReadableRow';
import { RecoverySummary } from '../../components/settings/RecoverySummary';
import { RestoreRow } from '../../components/settings/RestoreRow';
import { Button, RowGroup, SectionHeader, Text } from '../../components/ui';
import { COLLECTION_NAMES } from '../../domain/logbook';
import type { Recovery } from '../../store/recovery';

interface RecoveryScreenProps {
  recovery: Recovery;
  onReload(): Promise<void>;
}

/** Replaces the navigator while storage is unreadable. It writes nothing without a confirmation. */
export function RecoveryScreen({ recovery, onReload }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { readableLogbook, isFromNewerVersion, actions } = recovery;
  const hasReadableRecords = COLLECTION_NAMES.some((name) => readableLogbook[name].length > 0);
  // Each failed load produces a new `recovery`.
  const [initialRecovery] = useState(recovery);
  const hasRetryFailed = recovery !== initialRecovery;

  async function reloadAfterWrite(write: Promise<boolean>): Promise<boolean> {
    const isWritten = await write;
    if (isWritten) await onReload();
    return isWritten;
  }

  return (
    <Screen>
      <ScrollContent>
        <RecoverySummary recovery={recovery} />
        <Button label={t('settings.recovery.retry')} icon="refresh" onPress={onReload} />
        {hasRetryFailed && (
          <Text role="alert" variant="caption" color="error" align="center">
            {t('settings.recovery.retryFailed')}
          </Text>
        )}
        {hasReadableRecords && (
          <>
            <SectionHeader
              title={t('settings.recovery.stillReadable')}
              detail={t('settings.recovery.readableLogs', { count: readableLogbook.logs.length })}
            />
            <RowGroup>
              <CopyBackupRows title={t('settings.recovery.copy')} logbook={readableLogbook} />
              {!isFromNewerVersion && (
                <KeepReadableRow
                  logbook={readableLogbook}
                  onKeep={() => reloadAfterWrite(actions.keepReadableData())}
                />
              )}
            </RowGroup>
          </>
        )}
        <SectionHeader title={t('settings.recovery.startAgain')} />
        <RowGroup>
          <RestoreRow
            logbook={readableLogbook}
            warning={t('settings.recovery.restoreWarning')}
            onRestore={(backup) => reloadAfterWrite(actions.replaceLogbook(backup.logbook))}
          />
          <DeleteAllDataRow onDelete={() => reloadAfterWrite(actions.deleteAllData())} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
