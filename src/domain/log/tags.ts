import { z } from 'zod';
import { createLineSchema } from '../fields';
import { normalizeLine } from '../text';
import { removeDuplicateTexts } from './duplicates';

export const MAX_TAG_LENGTH = 20;
export const MAX_TAG_COUNT = 10;

/** Latin, Arabic, ideographic and full-width commas. */
const TAG_SEPARATOR = /[,\u060C\u3001\uFF0C]/;

export const tagsSchema = z
  .array(createLineSchema(MAX_TAG_LENGTH))
  .overwrite(removeDuplicateTexts)
  .max(MAX_TAG_COUNT);

export interface TagInput {
  confirmedTags: string[];
  /** Typed but not confirmed: one tag, or several separated by commas. */
  pendingText: string;
}

export function mergeTagInput({ confirmedTags, pendingText }: TagInput): string[] {
  const pendingTags = pendingText.split(TAG_SEPARATOR).map(normalizeLine).filter(Boolean);
  return removeDuplicateTexts([...confirmedTags, ...pendingTags]);
}

/** Returns the limit that confirming the pending text would exceed, if any. */
export function findExceededTagLimit(input: TagInput): 'count' | 'length' | null {
  const tags = mergeTagInput(input);
  if (tagsSchema.safeParse(tags).success) return null;
  return tags.length > MAX_TAG_COUNT ? 'count' : 'length';
}
