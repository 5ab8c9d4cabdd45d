import { yieldToEventLoop } from "./cancellation";

/** A long computation that yields wherever it may be paused. The caller decides whether it is. */
export type Steps<Result> = Generator<void, Result, void>;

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
export async function runSteps<Result>(steps: Steps<Result>): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await yieldToEventLoop();
    step = steps.next();
  }
  return step.value;
}
