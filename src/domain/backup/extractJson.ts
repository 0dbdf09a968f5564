import { BackupError } from './BackupError';
import type { ProgressCallback } from './progress';
import { getRepairCandidates, splitLines } from './textRepair';

/** An opening brace, then a straight or curly quote. `>` is a mail's quote prefix. */
const OBJECT_START = /\{[\s>]*["\u201C-\u201E]/;

const CHARACTERS_AFTER_STRING = ',:]} \t\r\n';

const SCAN_CHUNK_LENGTH = 200_000;

export function containsJsonObject(text: string): boolean {
  return OBJECT_START.test(text);
}

function tryParseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Resolves to the length of the object at the start of `text`, or to why it has no end. */
async function measureObject(
  text: string,
  onProgress: ProgressCallback,
): Promise<number | 'truncated' | 'malformed'> {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    if (index % SCAN_CHUNK_LENGTH === 0) await onProgress(index / text.length);
    const character = text[index];
    if (character === '"') {
      // Any other character after a string means that a quote is missing or extra.
      if (isInString && !CHARACTERS_AFTER_STRING.includes(text.charAt(index + 1))) {
        return 'malformed';
      }
      isInString = !isInString;
    } else if (isInString) {
      if (character === '\\') index += 1;
    } else if (character === '{') {
      depth += 1;
    } else if (character === '}') {
      depth -= 1;
      if (depth === 0) return index + 1;
    }
  }
  return 'truncated';
}

/** Parses the object at the start of `text`. Resolves to undefined if that is not valid JSON. */
async function parseLeadingObject(text: string, onProgress: ProgressCallback): Promise<unknown> {
  const objectLength = await measureObject(text, onProgress);
  if (typeof objectLength !== 'number') return undefined;
  if (text.includes('"schemaVersion"', objectLength)) {
    throw new BackupError({ code: 'multipleBackups' });
  }
  return tryParseJson(text.slice(0, objectLength));
}

/** Parses the JSON object in `text`, ignoring any text around it. Only altered text is scanned. */
export async function extractJson(text: string, onProgress: ProgressCallback): Promise<unknown> {
  const startIndex = text.search(OBJECT_START);
  if (startIndex === -1) throw new BackupError({ code: 'notBackup' });

  // `serializeBackup` escapes the user's own no-break spaces, so these came from another app.
  const json = text.slice(startIndex, text.lastIndexOf('}') + 1).replaceAll('\u00A0', ' ');
  const value = tryParseJson(json);
  if (value !== undefined) return value;

  for (const candidate of getRepairCandidates(json)) {
    const repairedValue =
      tryParseJson(candidate) ?? (await parseLeadingObject(candidate, onProgress));
    if (repairedValue !== undefined) return repairedValue;
  }

  if (tryParseJson(splitLines(json).join('')) !== undefined) {
    throw new BackupError({ code: 'ambiguousLineBreaks' });
  }
  const singleLineText = splitLines(text.slice(startIndex)).join('');
  const isTruncated = (await measureObject(singleLineText, onProgress)) === 'truncated';
  throw new BackupError({ code: isTruncated ? 'truncated' : 'malformed' });
}
