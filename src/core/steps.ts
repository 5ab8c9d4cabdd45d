import { pauseTask, type TaskOptions } from "./task";

/**
 * A long computation that yields wherever it may be paused, optionally with its progress from 0 to
 * 1. It does nothing until `runSteps` or `runStepsSync` runs it.
 */
export type Steps<Result> = Generator<number | void, Result, void>;

/** A pass over this many points takes a few milliseconds, so less work is not worth a pause. */
export const POINTS_PER_STEP = 5000;

/** Pauses after a pass over `pointCount` points, unless the pass was short. */
export function* pauseAfterPoints(pointCount: number): Steps<void> {
  if (pointCount >= POINTS_PER_STEP) yield;
}

/** Blocks until the last step, so no other code runs in between. */
export function runStepsSync<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Lets the screen respond between steps. Any other code may run there too. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  options: TaskOptions = {},
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await pauseTask(options, step.value);
    step = steps.next();
  }
  return step.value;
}
