import { strToU8 } from 'fflate';
import { BackupError } from './BackupError';
import { formatPart, type CompactPart } from './compactPart';
import { calculateCrc32, compressText, concatenateBytes, decompressText } from './gzip';
import { forEachChunk, ignoreProgress, scaleProgress, type ProgressCallback } from './progress';

/** 249,600 characters of base64, which leaves room for the header in `SAFE_CLIPBOARD_LENGTH`. */
const PART_BYTES = 187_200;

const COMPRESSION_FRACTION = 0.95;

type PartContent = Pick<CompactPart, 'bytes' | 'checksum'>;

/** The id covers every part's checksum, so it also verifies the order and number of the parts. */
function calculateBackupId(parts: readonly PartContent[]): string {
  return calculateCrc32(strToU8(parts.map((part) => part.checksum).join('')));
}

/** Resolves to the clipboard text of each part of the plain backup `json`. */
export async function encodeCompactBackup(
  json: string,
  onProgress: ProgressCallback = ignoreProgress,
  partBytes: number = PART_BYTES,
): Promise<string[]> {
  const gzipBytes = await compressText(json, scaleProgress(onProgress, 0, COMPRESSION_FRACTION));

  const contents: PartContent[] = [];
  const chunkOptions = {
    length: gzipBytes.length,
    chunkLength: partBytes,
    onProgress: scaleProgress(onProgress, COMPRESSION_FRACTION, 1),
  };
  await forEachChunk(chunkOptions, (startIndex, endIndex) => {
    const bytes = gzipBytes.subarray(startIndex, endIndex);
    contents.push({ bytes, checksum: calculateCrc32(bytes) });
  });

  const backupId = calculateBackupId(contents);
  return contents.map((content, index) =>
    formatPart({ ...content, backupId, partNumber: index + 1, partCount: contents.length }),
  );
}

/** Resolves to the plain backup. `parts` holds every part, in order. */
export async function decodeCompactBackup(
  parts: readonly CompactPart[],
  onProgress: ProgressCallback,
): Promise<string> {
  if (calculateBackupId(parts) !== parts[0]?.backupId) throw new BackupError({ code: 'malformed' });
  return decompressText(concatenateBytes(parts.map((part) => part.bytes)), onProgress);
}
