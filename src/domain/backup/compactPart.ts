import { fromUint8Array, toUint8Array } from 'js-base64';
import { BackupError } from './BackupError';
import { calculateCrc32 } from './gzip';
import type { ProgressCallback } from './progress';

const COMPACT_VERSION = 1;

/** What mail and notes apps add: white space, quote prefixes, soft hyphens, zero-width spaces. */
const IGNORED_CHARACTERS = /[\s>\u00AD\u200B]/g;

// These patterns match a header from which the white space has been removed.
const HEADER_START = /Sixtebackupv(?=\d+,)/;
const HEADER_FIELDS =
  /^\d+,part(\d{1,3})of(\d{1,3})\(id([\da-f]{8}),length(\d{1,6}),check([\da-f]{8})\)/;

export interface CompactPart {
  backupId: string;
  /** From 1 to `partCount`. */
  partNumber: number;
  partCount: number;
  /** The CRC-32 of `bytes`. */
  checksum: string;
  bytes: Uint8Array;
}

export function formatPart({
  backupId,
  partNumber,
  partCount,
  checksum,
  bytes,
}: CompactPart): string {
  const base64 = fromUint8Array(bytes);
  const title = `Sixte backup v${COMPACT_VERSION}, part ${partNumber} of ${partCount}`;
  return `${title} (id ${backupId}, length ${base64.length}, check ${checksum})\n${base64}\n`;
}

function tryDecodeBase64(base64: string): Uint8Array | null {
  try {
    return toUint8Array(base64);
  } catch {
    return null;
  }
}

/** `text` starts at the header's version number, and may continue past the end of the part. */
function parsePart(text: string): CompactPart {
  if (parseInt(text, 10) > COMPACT_VERSION) throw new BackupError({ code: 'newerVersion' });
  const match = HEADER_FIELDS.exec(text);
  if (!match) throw new BackupError({ code: 'malformed' });

  const [header, numberText, countText, backupId = '', lengthText, checksum] = match;
  const partNumber = Number(numberText);
  const partCount = Number(countText);
  if (partNumber < 1 || partNumber > partCount) throw new BackupError({ code: 'malformed' });

  const endIndex = header.length + Number(lengthText);
  if (text.length < endIndex) throw new BackupError({ code: 'truncatedPart', partNumber });
  const bytes = tryDecodeBase64(text.slice(header.length, endIndex));
  if (!bytes || checksum !== calculateCrc32(bytes)) {
    throw new BackupError({ code: 'corruptPart', partNumber });
  }
  return { backupId, partNumber, partCount, checksum, bytes };
}

/** Resolves to every part in `text`, each verified against its checksum. */
export async function parseParts(
  text: string,
  onProgress: ProgressCallback,
): Promise<CompactPart[]> {
  const [, ...partTexts] = text.replace(IGNORED_CHARACTERS, '').split(HEADER_START);
  const parts: CompactPart[] = [];
  for (const partText of partTexts) {
    // A single part is too quick to report progress for.
    if (parts.length > 0) await onProgress(parts.length / partTexts.length);
    parts.push(parsePart(partText));
  }
  return parts;
}

/** Returns the distinct parts in order. Throws if they are not all from the backup of the first. */
export function collateParts(parts: readonly CompactPart[]): CompactPart[] {
  const partsByNumber = new Map<number, CompactPart>();
  for (const part of parts) {
    if (part.backupId !== parts[0]?.backupId || part.partCount !== parts[0].partCount) {
      throw new BackupError({ code: 'foreignPart', partNumber: part.partNumber });
    }
    partsByNumber.set(part.partNumber, part);
  }
  return [...partsByNumber.values()].sort((first, second) => first.partNumber - second.partNumber);
}

export function listPartNumbers(partCount: number): number[] {
  return Array.from({ length: partCount }, (_, index) => index + 1);
}

export function listMissingPartNumbers(
  partCount: number,
  presentNumbers: readonly number[],
): number[] {
  return listPartNumbers(partCount).filter((partNumber) => !presentNumbers.includes(partNumber));
}
