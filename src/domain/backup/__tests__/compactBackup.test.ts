import { gunzipSync } from 'node:zlib';
import { SeededRandom } from '../../../../dev/demo/SeededRandom';
import { buildBackupText, buildThreeParts, LINKED_LOGBOOK } from '../../../../test/builders/backup';
import { buildBoutLog } from '../../../../test/builders/records';
import { readCompleteBackup, readProblem } from '../../../../test/support/backup';
import { encodeCompactBackup } from '../compactBackup';
import { calculateCrc32, compressText, decompressText } from '../gzip';
import { ignoreProgress } from '../progress';
import { readBackup } from '../readBackup';

/** Random text compresses poorly, so it spans many chunks and parts. */
function generateEmojiText(characterCount: number): string {
  const random = new SeededRandom(1);
  const generateCharacter = () =>
    random.getBoolean(10) ? 'a' : String.fromCodePoint(random.getInteger(0x1f300, 0x1f9ff));
  return Array.from({ length: characterCount }, generateCharacter).join('');
}

describe('encodeCompactBackup', () => {
  it('starts each part with a one-line header', async () => {
    const [, second] = await buildThreeParts();

    expect(second).toMatch(
      /^Sixte backup v1, part 2 of 3 \(id [\da-f]{8}, length \d+, check [\da-f]{8}\)\n[\w+/=]+\n$/,
    );
  });

  it('keeps each part within 250,000 characters', async () => {
    const parts = await encodeCompactBackup(generateEmojiText(150_000));

    expect(parts[0]).toHaveLength(249_675);
  });

  it('writes base64 and gzip that other tools can decode', async () => {
    const text = generateEmojiText(150_000);

    const parts = await encodeCompactBackup(text);

    const base64 = parts.map((part) => part.split('\n')[1]).join('');
    expect(gunzipSync(Buffer.from(base64, 'base64')).toString()).toBe(text);
  });

  it('stops when the progress callback rejects', async () => {
    const onProgress = jest.fn().mockRejectedValue(new Error('cancelled'));

    await expect(encodeCompactBackup('x'.repeat(500_000), onProgress)).rejects.toThrow('cancelled');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('gzip', () => {
  it('keeps emoji that span chunk boundaries', async () => {
    const text = generateEmojiText(150_000);

    const gzipBytes = await compressText(text, ignoreProgress);

    expect(await decompressText(gzipBytes, ignoreProgress)).toBe(text);
  });

  it('calculates the standard CRC-32 check value', () => {
    expect(calculateCrc32(Uint8Array.from(Buffer.from('123456789')))).toBe('cbf43926');
  });
});

describe('reading compact parts', () => {
  let first: string;
  let second: string;
  let third: string;

  beforeAll(async () => {
    [first, second, third] = await buildThreeParts();
  });

  it('takes the parts in any order', async () => {
    expect((await readCompleteBackup(third, first, second)).logbook).toEqual(LINKED_LOGBOOK);
  });

  it('takes several parts in one text', async () => {
    expect((await readCompleteBackup(second + third + first)).logbook).toEqual(LINKED_LOGBOOK);
  });

  it('counts a repeated part once', async () => {
    expect(await readBackup(third + first + third)).toMatchObject({
      status: 'incomplete',
      partCount: 3,
      parts: [{ partNumber: 1 }, { partNumber: 3 }],
    });
  });

  it.each<[string, (part: string) => string]>([
    ['added line breaks', (part) => part.replace(/.{30}/g, '$&\r\n')],
    ['removed line breaks', (part) => part.replaceAll('\n', '')],
    ['no-break spaces', (part) => part.replaceAll(' ', '\u00A0')],
    ['mail quote prefixes', (part) => part.replace(/.{1,72}/g, '> $&\n')],
    ['text around it', (part) => `My Sixte backup\n${part}Sent from my phone`],
  ])('restores parts with %s', async (_change, changePart) => {
    const backup = await readCompleteBackup(...[first, second, third].map(changePart));

    expect(backup.logbook).toEqual(LINKED_LOGBOOK);
  });

  it('names a truncated part', async () => {
    expect(await readProblem(second.slice(0, -20) + third)).toEqual({
      code: 'truncatedPart',
      partNumber: 2,
    });
  });

  it.each(['AAAA', '?'])('names a part into which "%s" was inserted', async (insertion) => {
    const corruptPart = second.slice(0, 100) + insertion + second.slice(100);

    expect(await readProblem(corruptPart)).toEqual({ code: 'corruptPart', partNumber: 2 });
  });

  it('names a part of another backup', async () => {
    const [, foreignPart] = await buildThreeParts(buildBackupText({}));

    expect(await readProblem(first, foreignPart)).toEqual({ code: 'foreignPart', partNumber: 2 });
  });

  it('refuses parts whose numbers were swapped', async () => {
    const swappedParts = [second.replace('part 2', 'part 3'), third.replace('part 3', 'part 2')];

    expect(await readProblem(first, ...swappedParts)).toEqual({ code: 'malformed' });
  });

  it('refuses a newer compact version', async () => {
    expect(await readProblem(first.replace('v1', 'v2'))).toEqual({ code: 'newerVersion' });
  });

  it('treats a part inside the notes of a plain backup as text', async () => {
    const logs = [buildBoutLog({ notes: first.trim() })];

    expect((await readCompleteBackup(buildBackupText({ logs }))).logbook.logs).toEqual(logs);
  });

  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await readBackup(first + second + third, [], (fraction) => void fractions.push(fraction));

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});
