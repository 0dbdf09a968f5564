import { buildBackupText, LINKED_LOGBOOK } from '../../../../test/builders/backup';
import { readCompleteBackup, readProblem } from '../../../../test/support/backup';

const JSON_TEXT = buildBackupText();
const PRETTY_TEXT = JSON.stringify(JSON.parse(JSON_TEXT), null, 2);

function convertToCurlyQuotes(text: string): string {
  return text.replace(/(?<=[{[,:])"/g, '“').replaceAll('"', '”');
}

function wrapAtColumn(text: string, width: number): string {
  return text.replace(new RegExp(`.{${width}}`, 'g'), '$&\r\n');
}

describe('plain backup text', () => {
  it.each([
    ['no changes', JSON_TEXT],
    ['pretty-printing', PRETTY_TEXT],
    ['CRLF line endings', PRETTY_TEXT.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${JSON_TEXT}`],
    ['a code fence', `\`\`\`json\n${JSON_TEXT}\n\`\`\``],
    ['text around it', `My backup:\n\n${JSON_TEXT}\n\nSent from my phone`],
    ['braces in the text around it', `Backup {old phone}: ${JSON_TEXT} {end}`],
    ['curly quotes', convertToCurlyQuotes(JSON_TEXT)],
    ['one curly quote', JSON_TEXT.replace('"logs"', '"logs”')],
    ['no-break spaces as indentation', PRETTY_TEXT.replaceAll('  ', '\u00A0 ')],
    ['no-break spaces between words', JSON_TEXT.replaceAll(' ', '\u00A0')],
    ['mail quote prefixes', PRETTY_TEXT.replace(/^/gm, '> ')],
    ['lines wrapped at column 76', wrapAtColumn(JSON_TEXT, 76)],
    ['lines wrapped at column 998', wrapAtColumn(JSON_TEXT, 998)],
    ['line breaks in place of spaces', JSON_TEXT.replaceAll(' ', '\n')],
    ['line breaks after spaces', JSON_TEXT.replaceAll(' ', ' \n')],
    ['curly quotes and wrapped lines', wrapAtColumn(convertToCurlyQuotes(JSON_TEXT), 72)],
  ])('restores with %s', async (_change, text) => {
    const backup = await readCompleteBackup(text);

    expect(backup.logbook).toEqual(LINKED_LOGBOOK);
  });

  it.each([
    ['an empty string', 'empty', ''],
    ['white space', 'empty', ' \n\uFEFF'],
    ['a word', 'notBackup', 'hello'],
    ['unrelated JSON', 'notBackup', '{"name":"sixte"}'],
    ['a backup without its start', 'notBackup', JSON_TEXT.slice(40)],
    [
      'a truncated backup above a signature',
      'truncated',
      `${JSON_TEXT.slice(0, 900)}\nSent from my phone`,
    ],
    ['a missing comma', 'malformed', JSON_TEXT.replace(',"logs"', '"logs"')],
    ['a missing quote', 'malformed', JSON_TEXT.replace('"logs"', '"logs')],
    ['two backups', 'multipleBackups', `${JSON_TEXT}\n\n${JSON_TEXT}`],
    [
      'one line break that may be inside a word',
      'ambiguousLineBreaks',
      JSON_TEXT.replace('Washed', 'Wash\ned'),
    ],
    [
      'line breaks both inside and between words',
      'ambiguousLineBreaks',
      JSON_TEXT.replace('Short steps', 'Short\nsteps').replace('opponents', 'oppo\nnents'),
    ],
  ])('refuses %s as %s', async (_input, code, text) => {
    expect(await readProblem(text)).toEqual({ code });
  });

  it('reports truncation at every length', async () => {
    const codes = new Set<string>();
    for (let length = 2; length < JSON_TEXT.length; length += 1) {
      codes.add((await readProblem(JSON_TEXT.slice(0, length))).code);
    }

    expect([...codes]).toEqual(['truncated']);
  });
});
