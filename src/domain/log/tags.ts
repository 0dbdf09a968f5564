import { z } from 'zod';
import { createLineSchema } from '../fields';
import { getMatchKey } from '../text';

export const MAX_TAG_LENGTH = 20;
export const MAX_TAG_COUNT = 10;

/** Keeps the first spelling of each tag. */
function removeDuplicateTags(tags: string[]): string[] {
  const matchKeys = tags.map(getMatchKey);
  return tags.filter((tag, index) => matchKeys.indexOf(getMatchKey(tag)) === index);
}

export const tagsSchema = z
  .array(createLineSchema(MAX_TAG_LENGTH))
  .overwrite(removeDuplicateTags)
  .max(MAX_TAG_COUNT);
