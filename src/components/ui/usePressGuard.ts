import { useEffect, useState } from 'react';

const DEFAULT_DURATION_MS = 400;

/**
 * Returns true for `durationMs` after mount. Controls that replace others ignore presses for that
 * time, so that a repeated tap on the old control cannot trigger the new one.
 */
export function usePressGuard(durationMs = DEFAULT_DURATION_MS): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);
  return isGuarded;
}
