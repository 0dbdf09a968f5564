import { createRoundSegments, type TemplateDraft } from '../../domain/training/templateDraft';
import { i18n } from '../../i18n';

/** The catalogue holds each drill's name and exercises under its key. */
const DRILLS = [
  { key: 'ladder', type: 'footwork', workSeconds: 90, restSeconds: 30 },
  { key: 'tempo', type: 'footwork', workSeconds: 60, restSeconds: 20 },
  { key: 'pointControl', type: 'technique', workSeconds: 120, restSeconds: 30 },
  { key: 'parries', type: 'technique', workSeconds: 90, restSeconds: 20 },
  { key: 'endOfPiste', type: 'specialised', workSeconds: 90, restSeconds: 30 },
  { key: 'lastSeconds', type: 'specialised', workSeconds: 30, restSeconds: 30 },
  { key: 'legsAndCore', type: 'conditioning', workSeconds: 45, restSeconds: 15 },
  { key: 'boutPace', type: 'conditioning', workSeconds: 180, restSeconds: 60 },
] as const;

export function createSuggestedDrills(): TemplateDraft[] {
  return DRILLS.map(({ key, type, workSeconds, restSeconds }) => {
    const segments = createRoundSegments({
      workLabels: i18n.t(`training.drills.${key}.exercises`, { returnObjects: true }),
      workSeconds,
      restLabel: i18n.t('training.kinds.rest'),
      restSeconds,
    });
    // A drill has no rest after its last exercise.
    return { name: i18n.t(`training.drills.${key}.name`), type, segments: segments.slice(0, -1) };
  });
}
