import { useCallback, useEffect, useState } from 'react';
import { i18n } from '../i18n';
import { ValueTooLargeError } from '../services/repository/values';
import { loadAppStore, type AppStore } from '../store/loadAppStore';
import type { Recovery } from '../store/recovery';
import { showToast } from './showToast';
import { useServices } from './useServices';

function showWriteError(error: unknown): void {
  const cause = error instanceof ValueTooLargeError ? 'tooLarge' : 'storage';
  showToast('error', i18n.t('common.writeError.title'), i18n.t(`common.writeError.${cause}`));
}

interface Launch {
  /** Null until the first load has finished. */
  result: AppStore | Recovery | null;
  reloadData(): Promise<void>;
}

export function useLaunch(): Launch {
  const services = useServices();
  const [result, setResult] = useState<Launch['result']>(null);
  const reloadData = useCallback(
    () => loadAppStore(services, showWriteError).then(setResult),
    [services],
  );
  useEffect(() => void reloadData(), [reloadData]);
  return { result, reloadData };
}
