const MAIL_QUOTE_PREFIXES = /^(?:> ?)+/gm;
const CURLY_QUOTES = /[\u201C-\u201E]/g;

/** The fields that hold the user's text. One-line JSON has spaces nowhere else. */
const USER_TEXT_FIELDS =
  /"(?:name|label|location|focus|notes?|scoutingNote)":"[^"\\]*(?:\\.[^"\\]*)*"|"tags":\[[^[\]]*\]/g;

export function splitLines(text: string): string[] {
  return text.replaceAll('\r\n', '\n').split('\n');
}

/** Joins lines that were broken at spaces. Returns null if a break is outside the user's text. */
function undoWordWrap(lines: readonly string[]): string | null {
  const json = lines.map((line) => line.replace(/ $/, '')).join(' ');
  return json.replace(USER_TEXT_FIELDS, '').includes(' ') ? null : json;
}

/** Joins lines that each end at the same column or after a space. Returns null for other lines. */
function undoColumnWrap(lines: readonly string[]): string | null {
  const width = lines.reduce((maxLength, line) => Math.max(maxLength, line.length), 0);
  const brokenLines = lines.slice(0, -1);
  const isColumnWrap = brokenLines.every((line) => line.length === width || line.endsWith(' '));
  return isColumnWrap ? lines.join('') : null;
}

/** Returns `json` unchanged unless there is exactly one way to undo its line wrapping. */
function unwrapLines(json: string): string {
  const lines = splitLines(json);
  if (lines.length === 1) return json;
  const wordResult = undoWordWrap(lines);
  const columnResult = undoColumnWrap(lines);
  const isAmbiguous = wordResult !== null && columnResult !== null && wordResult !== columnResult;
  return isAmbiguous ? json : (wordResult ?? columnResult ?? json);
}

/** Returns the texts that a mail or notes app could have turned into `json`, most likely first. */
export function getRepairCandidates(json: string): string[] {
  const unprefixedJson = json.replace(MAIL_QUOTE_PREFIXES, '');
  const straightenedJson = unprefixedJson.replace(CURLY_QUOTES, '"');
  const candidates = [...new Set([unprefixedJson, straightenedJson])];
  return [...new Set([...candidates, ...candidates.map(unwrapLines)])];
}
