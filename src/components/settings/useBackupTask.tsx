import { useRef, useState, type ReactElement } from 'react';
import { ignoreProgress, type ProgressCallback } from '../../domain/backup/progress';
import { ProgressSheet } from './ProgressSheet';

interface TaskOptions {
  /** A short task runs without the progress sheet, which would only flash. */
  isLong: boolean;
  /** Not called after a cancellation. */
  onError(error: unknown): void;
}

type Task = (onProgress: ProgressCallback) => Promise<void>;

interface BackupTask {
  /** Open from a long task's first progress report until its end. The caller renders it. */
  progressSheet: ReactElement | null;
  /** Does nothing while another task runs. */
  runTask(options: TaskOptions, task: Task): Promise<void>;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs chunked work on the JavaScript thread, and lets it render and cancel between chunks. */
export function useBackupTask(title: string): BackupTask {
  const [percentage, setPercentage] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  async function runTask({ isLong, onError }: TaskOptions, task: Task): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    async function reportProgress(fraction: number): Promise<void> {
      setPercentage(Math.round(100 * fraction));
      await yieldToEventLoop();
      if (signal.aborted) throw new Error(`Task "${title}" was cancelled`);
    }

    try {
      await task(isLong ? reportProgress : ignoreProgress);
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
    controllerRef.current = null;
    setPercentage(null);
  }

  const progressSheet =
    percentage === null ? null : (
      <ProgressSheet
        title={title}
        percentage={percentage}
        onCancel={() => controllerRef.current?.abort()}
      />
    );
  return { progressSheet, runTask };
}
