/**
 * Receives the completed fraction of a task, from 0 to 1. The task awaits the result, so the
 * callback can yield to the event loop, or reject to cancel the task.
 */
export type ProgressCallback = (fraction: number) => Promise<void> | void;

export function ignoreProgress(): void {}

/** Maps the progress of one phase onto the range from `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressCallback,
  start: number,
  end: number,
): ProgressCallback {
  return (fraction) => onProgress(start + fraction * (end - start));
}

interface ChunkOptions {
  length: number;
  chunkLength: number;
  onProgress: ProgressCallback;
}

/** Calls `processChunk` for consecutive index ranges, and reports progress after each. */
export async function forEachChunk(
  { length, chunkLength, onProgress }: ChunkOptions,
  processChunk: (startIndex: number, endIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < length; startIndex += chunkLength) {
    const endIndex = Math.min(length, startIndex + chunkLength);
    processChunk(startIndex, endIndex);
    await onProgress(endIndex / length);
  }
}
