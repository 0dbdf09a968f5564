import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { encodeCompactBackup } from '../../domain/backup/compactBackup';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { toTimestamp } from '../../domain/fields';
import type { Logbook } from '../../domain/logbook';
import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import { CopyPartsSheet } from './CopyPartsSheet';
import { showCopyError } from './showCopyError';
import { useBackupTask } from './useBackupTask';

interface EncodedBackup {
  logbook: Logbook;
  exportedAt: string;
  partTexts: string[];
  copiedNumbers: number[];
}

interface CompactCopy {
  /** The progress or parts sheet, while one is open. The caller renders it. */
  compactSheet: ReactElement | null;
  startCompactCopy(): Promise<void>;
}

function isFullyCopied({ partTexts, copiedNumbers }: EncodedBackup): boolean {
  return copiedNumbers.length === partTexts.length;
}

/** Calls `onCopied` once every part has been copied. */
export function useCompactCopy(
  logbook: Logbook,
  onCopied?: (exportedAt: string) => void,
): CompactCopy {
  const { t } = useTranslation();
  const { clipboard, clock } = useServices();
  const { progressSheet, runTask } = useBackupTask(t('backup.progress.preparing'));
  // Outlives the sheet, because newly encoded parts would not match those already pasted.
  const [encodedBackup, setEncodedBackup] = useState<EncodedBackup | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showCopiedToast(backup: EncodedBackup, partNumber: number): void {
    const partCount = backup.partTexts.length;
    if (partCount === 1)
      return showToast('success', t('backup.copy.copied'), t('backup.copy.pasteNow'));
    const detail = t(
      isFullyCopied(backup) ? 'backup.compact.pasteLast' : 'backup.compact.pasteThenReturn',
    );
    showToast('success', t('backup.compact.partCopied', { partNumber, partCount }), detail);
  }

  async function copyPart(backup: EncodedBackup, partNumber: number): Promise<void> {
    await clipboard.writeText(backup.partTexts[partNumber - 1] ?? '');
    const copiedNumbers = [...new Set([...backup.copiedNumbers, partNumber])];
    const updatedBackup = { ...backup, copiedNumbers };
    setEncodedBackup(updatedBackup);
    showCopiedToast(updatedBackup, partNumber);
    if (isFullyCopied(updatedBackup)) onCopied?.(backup.exportedAt);
  }

  async function startCompactCopy(): Promise<void> {
    const canResume = encodedBackup?.logbook === logbook && !isFullyCopied(encodedBackup);
    if (canResume) return setIsSheetOpen(true);

    await runTask({ isLong: true, onError: showCopyError }, async (onProgress) => {
      await onProgress(0);
      const exportedAt = toTimestamp(clock.getTimeMs());
      const partTexts = await encodeCompactBackup(serializeBackup(logbook, exportedAt), onProgress);
      const backup = { logbook, exportedAt, partTexts, copiedNumbers: [] };
      if (partTexts.length === 1) return copyPart(backup, 1);
      setEncodedBackup(backup);
      setIsSheetOpen(true);
    });
  }

  const partsSheet =
    isSheetOpen && encodedBackup ? (
      <CopyPartsSheet
        partCount={encodedBackup.partTexts.length}
        copiedNumbers={encodedBackup.copiedNumbers}
        onCopyPart={(partNumber) => copyPart(encodedBackup, partNumber).catch(showCopyError)}
        onClose={() => setIsSheetOpen(false)}
      />
    ) : null;
  return { compactSheet: progressSheet ?? partsSheet, startCompactCopy };
}
