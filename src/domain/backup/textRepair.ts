const NO_BREAK_SPACES = /[\u00A0\u202F]/g;
const MAIL_QUOTE_PREFIXES = /^(?:> ?)+/gm;
const CURLY_QUOTES = /[\u201C-\u201E]/g;
const LINE_BREAK = /\r\n|[\r\n]/;

/** The fields that hold the user's text. One-line JSON has spaces nowhere else. */
const USER_TEXT_FIELDS =
  /"(?:name|label|location|focus|notes?|scoutingNote)":"[^"\\]*(?:\\.[^"\\]*)*"|"tags":\[[^[\]]*\]/g;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** True if each line but the last was cut at one column, or after a space that it kept. */
function areBreaksInserted(lines: readonly string[]): boolean {
  const width = lines.reduce((maxLength, line) => Math.max(maxLength, line.length), 0);
  return lines.slice(0, -1).every((line) => line.length === width || line.endsWith(' '));
}

/** Undoes line wrapping. Returns `json` unchanged if a break may or may not stand for a space. */
function unwrapLines(json: string): string {
  const lines = splitLines(json);
  const spacedJson = lines.map((line) => line.replace(/ $/, '')).join(' ');
  const areAllBreaksInUserText = !spacedJson.replace(USER_TEXT_FIELDS, '').includes(' ');
  if (areAllBreaksInUserText) return spacedJson;
  return areBreaksInserted(lines) ? lines.join('') : json;
}

/** Returns the texts that a mail or notes app could have turned into `json`, most likely first. */
export function getRepairCandidates(json: string): string[] {
  const unquotedJson = json.replace(NO_BREAK_SPACES, ' ').replace(MAIL_QUOTE_PREFIXES, '');
  const straightenedJson = unquotedJson.replace(CURLY_QUOTES, '"');
  const candidates = [...new Set([unquotedJson, straightenedJson])];
  return [...new Set([...candidates, ...candidates.map(unwrapLines)])];
}
