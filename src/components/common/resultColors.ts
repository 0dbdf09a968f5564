import type { BoutResult } from '../../domain/log/result';
import type { ColorName, Tint } from '../../theme';

export const RESULT_TINTS: Record<BoutResult, Tint> = {
  win: 'primary',
  loss: 'error',
  draw: 'neutral',
};

export function getDifferentialColor(differential: number): ColorName {
  if (differential === 0) return 'onSurface';
  return differential > 0 ? 'primary' : 'error';
}
