import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 400;

/**
 * Returns true for a short time after mount. Controls that replace others are disabled for that
 * time, so that a repeated tap on the old control cannot trigger the new one.
 */
export function usePressGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isGuarded;
}
