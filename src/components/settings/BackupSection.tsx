import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Backup } from '../../domain/backup/parseBackup';
import type { Logbook } from '../../domain/logbook';
import { showToast } from '../../hooks/showToast';
import {
  useActions,
  useFocusedLogbook,
  useLiveRecords,
  usePreferences,
  useStores,
} from '../../hooks/useAppStore';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatLastBackup } from '../../i18n/formatBackup';
import { createRestorePoint, type RestorePoint } from '../../store/settingsActions';
import { Button, Notice, RowGroup, SectionHeader } from '../ui';
import { CopyBackupRows } from './CopyBackupRows';
import { RestoreRow } from './RestoreRow';

interface CompletedRestore {
  restorePoint: RestorePoint;
  restoredLogbook: Logbook;
}

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const actions = useActions();
  const todayMs = useTodayMs();
  const logbook = useFocusedLogbook();
  const lastBackupAt = usePreferences((preferences) => preferences.lastBackupAt);
  const hasLiveRecord = useLiveRecords(({ liveBout, liveSession }) =>
    Boolean(liveBout ?? liveSession),
  );
  const [lastRestore, setLastRestore] = useState<CompletedRestore | null>(null);
  // An undo after a later edit would discard that edit.
  const canUndo = lastRestore?.restoredLogbook === logbook;

  async function restoreBackup(backup: Backup): Promise<boolean> {
    const restorePoint = createRestorePoint(stores);
    if (!(await actions.restoreBackup(backup))) return false;
    setLastRestore({ restorePoint, restoredLogbook: stores.logbook.getState() });
    AccessibilityInfo.announceForAccessibility(t('backup.restore.done'));
    return true;
  }

  async function undoRestore(restorePoint: RestorePoint): Promise<void> {
    if (!(await actions.undoRestore(restorePoint))) return;
    showToast('success', t('backup.restore.undone'), t('backup.restore.undoneDetail'));
  }

  return (
    <>
      <SectionHeader title={t('backup.title')} detail={formatLastBackup(lastBackupAt, todayMs)} />
      <RowGroup>
        <CopyBackupRows
          title={t('backup.copy.action')}
          logbook={logbook}
          onCopied={(exportedAt) => actions.updatePreferences({ lastBackupAt: exportedAt })}
        />
        <RestoreRow
          logbook={logbook}
          warning={hasLiveRecord ? t('backup.restore.liveRecord') : undefined}
          onRestore={restoreBackup}
        />
      </RowGroup>
      {canUndo && (
        <Notice
          tint="primary"
          icon="checkmark-circle"
          title={t('backup.restore.done')}
          detail={t('backup.restore.undoHint')}
          trailing={
            <Button
              label={t('backup.restore.undo')}
              size="small"
              onPress={() => undoRestore(lastRestore.restorePoint)}
            />
          }
        />
      )}
    </>
  );
}
