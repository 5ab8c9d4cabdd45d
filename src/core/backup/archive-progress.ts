import { throwIfAborted, yieldToEventLoop } from "@/core/cancellation";

export interface ArchiveTaskOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reports finished work, lets the screen respond, and throws if the task was cancelled. */
export type AdvanceProgress = (work: number) => Promise<void>;

/** Work is counted in copied bytes. A byte of rows takes about this many times as long. */
export const WORK_PER_DATA_BYTE = 10;

export function createProgress(totalWork: number, options: ArchiveTaskOptions): AdvanceProgress {
  let finishedWork = 0;
  return async (work) => {
    finishedWork += work;
    options.onProgress?.(Math.min(1, finishedWork / Math.max(1, totalWork)));
    await yieldToEventLoop();
    throwIfAborted(options.signal);
  };
}
