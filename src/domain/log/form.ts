import { z } from 'zod';
import { createOptionalLineSchema, MAX_NAME_LENGTH } from '../fields';
import { parseTypedInteger } from '../typedInteger';
import { BLANK_BOUT_FIELDS, BLANK_TRAINING_FIELDS, type LogDraft } from './draft';
import { boutLogSchema, trainingLogSchema } from './log';
import { mergeTagInput, tagsSchema } from './tags';

const typedIntegerSchema = z.string().transform(parseTypedInteger);
const typedScoreSchema = typedIntegerSchema.pipe(boutLogSchema.shape.myScore.unwrap());

/** An issue with the code "custom" marks the missing one of two scores. */
const scoreInputSchema = z
  .object({ me: typedScoreSchema, opp: typedScoreSchema })
  .superRefine(({ me, opp }, context) => {
    const hasOneScore = (me === null) !== (opp === null);
    if (hasOneScore && context.issues.length === 0) {
      context.addIssue({ code: 'custom', path: [me === null ? 'me' : 'opp'] });
    }
  });

const sharedInputShape = {
  durationMin: typedIntegerSchema.pipe(boutLogSchema.shape.durationMin),
  tags: z
    .object({ confirmedTags: z.array(z.string()), pendingText: z.string() })
    .transform(mergeTagInput)
    .pipe(tagsSchema),
};

const trainingFormSchema = trainingLogSchema.extend(sharedInputShape);

const boutFormSchema = boutLogSchema
  .omit({ myScore: true, oppScore: true, winner: true, winReason: true })
  .extend({
    ...sharedInputShape,
    opponentName: createOptionalLineSchema(MAX_NAME_LENGTH),
    score: scoreInputSchema,
    decision: boutLogSchema.pick({ winner: true, winReason: true }).required(),
  });

/** Validates the editor's values and outputs the draft to save, without the other kind's fields. */
export const logFormSchema = z
  .discriminatedUnion('kind', [trainingFormSchema, boutFormSchema])
  .transform((values): LogDraft => {
    if (values.kind === 'training') return { log: values, opponentName: null };
    const { opponentName, score, decision, ...fields } = values;
    return {
      log: { ...fields, ...decision, myScore: score.me, oppScore: score.opp },
      opponentName,
    };
  });

export type LogFormValues = z.input<typeof logFormSchema>;

/** The values include the fields of both kinds, so that the editor can switch between them. */
export function createLogFormValues({ log, opponentName }: LogDraft): LogFormValues {
  const { myScore, oppScore, winner, winReason, ...fields } = {
    ...BLANK_TRAINING_FIELDS,
    ...BLANK_BOUT_FIELDS,
    ...log,
  };
  const inputs = {
    durationMin: String(fields.durationMin),
    location: fields.location ?? '',
    notes: fields.notes ?? '',
    focus: fields.focus ?? '',
    tags: { confirmedTags: fields.tags, pendingText: '' },
    opponentName: opponentName ?? '',
    score: { me: String(myScore ?? ''), opp: String(oppScore ?? '') },
    decision: { winner, winReason },
  };
  return { ...fields, ...inputs };
}
