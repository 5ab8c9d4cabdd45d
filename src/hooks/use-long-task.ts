import { useEffect, useRef, useState } from "react";

import type { TaskOptions } from "@/core/task";

import { useServices } from "./use-services";

export interface LongTask {
  /** From 0 to 1, or null while no task runs. */
  progress: number | null;
  /** Resolves to null if the task is cancelled. */
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result | null>;
  cancel: () => void;
}

/** Runs an import or an archive task with the screen awake. Leaving the screen cancels it. */
export function useLongTask(): LongTask {
  const { keepAwake } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  function runTask<Result>(
    task: (options: TaskOptions) => Promise<Result>,
  ): Promise<Result | null> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    // Whole percentages, so that a long task renders only 100 times.
    const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100);
    setProgress(0);
    keepAwake.activate();
    return task({ signal, onProgress })
      .catch((error: unknown) => (signal.aborted ? null : Promise.reject(error)))
      .finally(() => {
        keepAwake.deactivate();
        setProgress(null);
      });
  }

  return { progress, runTask, cancel: () => controller.current?.abort() };
}
