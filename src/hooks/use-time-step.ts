import { useState } from "react";
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/**
 * `timeSec` as React state, rounded down to `stepsPerSec` steps a second. React merges the updates
 * that arrive during a slow render, so steps are skipped and never queue up.
 */
export function useTimeStep(timeSec: SharedValue<number>, stepsPerSec: number): number {
  const [stepSec, setStepSec] = useState(() => timeSec.get());
  useAnimatedReaction(
    () => Math.floor(timeSec.get() * stepsPerSec) / stepsPerSec,
    (currentSec, previousSec) => {
      if (currentSec !== previousSec) scheduleOnRN(setStepSec, currentSec);
    },
  );
  return stepSec;
}
