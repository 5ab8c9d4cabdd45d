import { throwIfAborted, yieldToEventLoop } from "./cancellation";

export interface TaskOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reports `fraction`, if given, lets the screen respond, and throws if the task was cancelled. */
export async function pauseTask(options: TaskOptions, fraction: number | void): Promise<void> {
  if (typeof fraction === "number") options.onProgress?.(fraction);
  await yieldToEventLoop();
  throwIfAborted(options.signal);
}
