import { pauseTask, type TaskOptions } from "@/core/task";

/** Reports finished work, lets the screen respond, and throws if the task was cancelled. */
export type AdvanceProgress = (work: number) => Promise<void>;

/** Work is counted in copied bytes. A byte of rows takes about this many times as long. */
export const WORK_PER_DATA_BYTE = 5;

export function createProgress(totalWork: number, options: TaskOptions): AdvanceProgress {
  let finishedWork = 0;
  return (work) => {
    finishedWork += work;
    return pauseTask(options, Math.min(1, finishedWork / Math.max(1, totalWork)));
  };
}
