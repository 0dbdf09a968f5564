import type { SegmentKind } from '../../domain/training/template';
import type { ColorName, Tint } from '../../theme';

export const SEGMENT_KIND_STYLES: Record<SegmentKind, { color: ColorName; tint: Tint }> = {
  work: { color: 'accent', tint: 'primary' },
  rest: { color: 'clock', tint: 'warning' },
};
