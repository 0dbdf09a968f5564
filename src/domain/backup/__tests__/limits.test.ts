import { gzipSync } from 'node:zlib';
import { buildBackupText, buildRawBackupText } from '../../../../test/builders/backup';
import {
  buildBoutLog,
  buildOpponent,
  buildSegment,
  buildTemplate,
  buildTouches,
  buildTrainingLog,
} from '../../../../test/builders/records';
import { readCompleteBackup, readProblem } from '../../../../test/support/backup';
import { encodeCompactBackup } from '../compactBackup';
import { decompressText } from '../gzip';

describe('record limits', () => {
  const buildText = (length: number) => 'x'.repeat(length);

  describe.each<[string, number, (length: number) => Record<string, unknown>]>([
    ['name', 80, (length) => ({ opponents: [buildOpponent({ name: buildText(length) })] })],
    ['location', 80, (length) => ({ logs: [buildBoutLog({ location: buildText(length) })] })],
    ['focus', 80, (length) => ({ logs: [buildTrainingLog({ focus: buildText(length) })] })],
    ['notes', 4_000, (length) => ({ logs: [buildBoutLog({ notes: buildText(length) })] })],
    [
      'scoutingNote',
      1_000,
      (length) => ({ opponents: [buildOpponent({ scoutingNote: buildText(length) })] }),
    ],
    [
      'segments',
      200,
      (length) => ({
        templates: [buildTemplate({ segments: Array.from({ length }, () => buildSegment()) })],
      }),
    ],
    [
      'touches',
      200,
      (length) => ({ logs: [buildBoutLog({ touches: buildTouches(Array(length).fill('me')) })] }),
    ],
  ])('%s', (field, maxLength, buildFields) => {
    it(`accepts a length of ${maxLength}`, async () => {
      await expect(
        readCompleteBackup(buildRawBackupText(buildFields(maxLength))),
      ).resolves.toHaveProperty('logbook');
    });

    it(`refuses a length of ${maxLength + 1}`, async () => {
      expect(await readProblem(buildRawBackupText(buildFields(maxLength + 1)))).toMatchObject({
        field,
      });
    });
  });

  it('refuses a log with a million distinct tags', async () => {
    const tags = Array.from({ length: 1_000_000 }, (_, index) => `${index}`);

    expect(await readProblem(buildRawBackupText({ logs: [buildBoutLog({ tags })] }))).toMatchObject(
      { field: 'tags' },
    );
  });
});

describe('nesting limit', () => {
  const nestedField = `"extra":${'['.repeat(100_000)}${']'.repeat(100_000)},`;

  it.each([
    ['the backup', '"exportedAt"'],
    ['a log', '"durationMin"'],
  ])('refuses 100,000 levels in an unknown field of %s', async (_parent, nextKey) => {
    const text = buildBackupText().replace(nextKey, nestedField + nextKey);

    expect(await readProblem(text)).toEqual({ code: 'tooDeep' });
  });

  it('refuses 100,000 levels that never close', async () => {
    expect(await readProblem('{"a":'.repeat(100_000))).toEqual({ code: 'truncated' });
  });
});

describe('size limit', () => {
  const TOO_LARGE = { problem: { code: 'tooLarge' } };

  it('refuses text above 64,000,000 characters', async () => {
    expect(await readProblem(buildBackupText().padEnd(64_000_001))).toEqual({ code: 'tooLarge' });
  });

  it('does not encode JSON above 64,000,000 bytes', async () => {
    await expect(encodeCompactBackup('é'.repeat(32_000_001))).rejects.toMatchObject(TOO_LARGE);
  });

  it('refuses a stream that declares too much content before it inflates any', async () => {
    const gzipBytes = Uint8Array.from(gzipSync(Buffer.alloc(64_000_001)));
    const onProgress = jest.fn();

    await expect(decompressText(gzipBytes, onProgress)).rejects.toMatchObject(TOO_LARGE);
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('stops inflating at the limit if the stream understates its content', async () => {
    const gzipBytes = Uint8Array.from(gzipSync(Buffer.alloc(128_000_000))).fill(0, -4);
    const onProgress = jest.fn();

    await expect(decompressText(gzipBytes, onProgress)).rejects.toMatchObject(TOO_LARGE);
    expect(onProgress.mock.lastCall[0]).toBeLessThan(0.5);
  });
});
