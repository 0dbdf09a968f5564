import { z } from 'zod';
import {
  MAX_SEGMENT_COUNT,
  segmentSchema,
  templateSchema,
  type SegmentKind,
  type Template,
} from './template';

export const DEFAULT_SEGMENT_SECONDS: Record<SegmentKind, number> = { work: 30, rest: 15 };

const SEGMENTS_PER_ROUND = 2;

const segmentDraftSchema = segmentSchema.omit({ id: true });
export type SegmentDraft = z.infer<typeof segmentDraftSchema>;

/** The part of a template that the user edits. */
export const templateDraftSchema = templateSchema.pick({ name: true, type: true }).extend({
  segments: z.array(segmentDraftSchema).min(1).max(MAX_SEGMENT_COUNT),
});
export type TemplateDraft = z.infer<typeof templateDraftSchema>;

/** Returns an empty draft if `template` is undefined. */
export function createTemplateDraft(template: Template | undefined): TemplateDraft {
  if (!template) return { name: '', type: 'footwork', segments: [] };
  const segments = template.segments.map(({ label, seconds, kind }) => ({ label, seconds, kind }));
  return { name: template.name, type: template.type, segments };
}

/** Every segment gets a new id. No other record references a segment. */
export function createTemplate(
  { name, type, segments }: TemplateDraft,
  metadata: Pick<Template, 'id' | 'createdAt' | 'updatedAt'>,
  generateId: () => string,
): Template {
  return {
    ...metadata,
    name,
    type,
    segments: segments.map((segment) => ({ ...segment, id: generateId() })),
  };
}

/** Alternates work and rest, and repeats the duration last used for that kind. */
export function suggestNextSegment(segments: readonly SegmentDraft[]): Omit<SegmentDraft, 'label'> {
  const kind = segments.at(-1)?.kind === 'work' ? 'rest' : 'work';
  const lastOfKind = segments.findLast((segment) => segment.kind === kind);
  return { kind, seconds: lastOfKind?.seconds ?? DEFAULT_SEGMENT_SECONDS[kind] };
}

/** Returns how many rounds fit in a template that already has `segmentCount` segments. */
export function getMaxRoundCount(segmentCount: number): number {
  return Math.floor((MAX_SEGMENT_COUNT - segmentCount) / SEGMENTS_PER_ROUND);
}

interface Rounds {
  /** One label for each round. */
  workLabels: readonly string[];
  workSeconds: number;
  restLabel: string;
  restSeconds: number;
}

/** Returns a work and a rest segment for each round. */
export function createRoundSegments(rounds: Rounds): SegmentDraft[] {
  return rounds.workLabels.flatMap((workLabel): SegmentDraft[] => [
    { kind: 'work', label: workLabel, seconds: rounds.workSeconds },
    { kind: 'rest', label: rounds.restLabel, seconds: rounds.restSeconds },
  ]);
}
