import { sumSegmentSeconds, type Segment } from '../../domain/training/template';
import { i18n } from '../../i18n';
import { formatLength } from '../../i18n/formatLength';
import { joinDetails } from '../../i18n/formatList';

/** "12 min · 9 segments" */
export function describeSegments(segments: readonly Pick<Segment, 'seconds'>[]): string {
  return joinDetails([
    formatLength(sumSegmentSeconds(segments)),
    i18n.t('training.segmentCount', { count: segments.length }),
  ]);
}
