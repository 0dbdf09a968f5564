import { BackupError } from './BackupError';
import { getRepairCandidates, splitLines } from './textRepair';

/** An opening brace, then a straight or curly quote. `>` is a mail's quote prefix. */
const OBJECT_START = /\{[\s>]*["\u201C-\u201E]/;

/** A brace, or a string literal, which may be unterminated. */
const BRACE_OR_STRING = /[{}]|"[^"\\]*(?:\\[^][^"\\]*)*"?/g;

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

/** Returns the length of the object at the start of `text`, or the reason that it has no end. */
function measureObject(text: string): number | 'truncated' | 'malformed' {
  let depth = 0;
  for (const match of text.matchAll(BRACE_OR_STRING)) {
    const token = match[0];
    const endIndex = match.index + token.length;
    if (token === '{') depth += 1;
    else if (token === '}') depth -= 1;
    // A word directly after a string means that a quote is missing or extra.
    else if (/\w/.test(text.charAt(endIndex))) return 'malformed';
    if (depth === 0) return endIndex;
  }
  return 'truncated';
}

/** Parses the object at the start of `text`. Returns undefined if that is not valid JSON. */
function parseLeadingObject(text: string): unknown {
  const objectLength = measureObject(text);
  if (typeof objectLength !== 'number') return undefined;
  if (text.includes('"schemaVersion"', objectLength)) {
    throw new BackupError({ code: 'multipleBackups' });
  }
  return tryParseJson(text.slice(0, objectLength));
}

/** Parses the JSON object in `text`, ignoring any text around it. */
export function extractJson(text: string): unknown {
  const startIndex = text.search(OBJECT_START);
  if (startIndex === -1) throw new BackupError({ code: 'notBackup' });

  const json = text.slice(startIndex, text.lastIndexOf('}') + 1);
  const value = tryParseJson(json);
  if (value !== undefined) return value;

  for (const candidate of getRepairCandidates(json)) {
    const repairedValue = tryParseJson(candidate) ?? parseLeadingObject(candidate);
    if (repairedValue !== undefined) return repairedValue;
  }

  if (tryParseJson(splitLines(json).join('')) !== undefined) {
    throw new BackupError({ code: 'ambiguousLineBreaks' });
  }
  const isTruncated = measureObject(splitLines(text.slice(startIndex)).join('')) === 'truncated';
  throw new BackupError({ code: isTruncated ? 'truncated' : 'malformed' });
}
