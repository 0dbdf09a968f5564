import { DecodeUTF8, EncodeUTF8, Gunzip, Gzip, gzipSync } from 'fflate';
import { BackupError } from './BackupError';
import { MAX_BACKUP_SIZE } from './format';
import { forEachChunk, type ProgressCallback } from './progress';

const DEFLATE_CHUNK_LENGTH = 65_536;

/** DEFLATE expands at most 1,032 times, so one chunk yields under 17 MB. */
const INFLATE_CHUNK_BYTES = 16_384;

/** A gzip stream ends with the CRC-32 and the length of its content (RFC 1952, 2.3.1). */
const TRAILER_BYTES = 8;

function readTrailer(gzipBytes: Uint8Array): { crc32: number; contentByteCount: number } {
  if (gzipBytes.length < TRAILER_BYTES) throw new BackupError({ code: 'malformed' });
  const trailer = new DataView(gzipBytes.slice(-TRAILER_BYTES).buffer);
  return { crc32: trailer.getUint32(0, true), contentByteCount: trailer.getUint32(4, true) };
}

/** Returns eight hexadecimal digits. fflate exposes CRC-32 only through the trailer it writes. */
export function calculateCrc32(bytes: Uint8Array): string {
  const { crc32 } = readTrailer(gzipSync(bytes, { level: 0, mtime: 0 }));
  return crc32.toString(16).padStart(8, '0');
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function compressText(
  text: string,
  onProgress: ProgressCallback,
): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let inputByteCount = 0;
  const gzip = new Gzip({ mtime: 0 }, (chunk) => outputChunks.push(chunk));
  // The encoder buffers half of a surrogate pair until the next chunk completes it.
  const encoder = new EncodeUTF8((chunk, isFinal) => {
    inputByteCount += chunk.length;
    gzip.push(chunk, isFinal);
  });
  const chunkOptions = { length: text.length, chunkLength: DEFLATE_CHUNK_LENGTH, onProgress };
  await forEachChunk(chunkOptions, (startIndex, endIndex) => {
    encoder.push(text.slice(startIndex, endIndex), endIndex === text.length);
    if (inputByteCount > MAX_BACKUP_SIZE) throw new BackupError({ code: 'tooLarge' });
  });
  return concatenateBytes(outputChunks);
}

/** The caller verifies `gzipBytes` first, because fflate does not check the trailer's CRC-32. */
export async function decompressText(
  gzipBytes: Uint8Array,
  onProgress: ProgressCallback,
): Promise<string> {
  if (readTrailer(gzipBytes).contentByteCount > MAX_BACKUP_SIZE) {
    throw new BackupError({ code: 'tooLarge' });
  }

  const textChunks: string[] = [];
  let outputByteCount = 0;
  const decoder = new DecodeUTF8((text) => textChunks.push(text));
  const gunzip = new Gunzip((chunk, isFinal) => {
    outputByteCount += chunk.length;
    decoder.push(chunk, isFinal);
  });
  const chunkOptions = { length: gzipBytes.length, chunkLength: INFLATE_CHUNK_BYTES, onProgress };
  await forEachChunk(chunkOptions, (startIndex, endIndex) => {
    try {
      gunzip.push(gzipBytes.subarray(startIndex, endIndex), endIndex === gzipBytes.length);
    } catch {
      throw new BackupError({ code: 'malformed' });
    }
    // The trailer may understate the length.
    if (outputByteCount > MAX_BACKUP_SIZE) throw new BackupError({ code: 'tooLarge' });
  });
  return textChunks.join('');
}
