import { useEffect, useRef, useState } from "react";
import { useFrameCallback, useReducedMotion, useSharedValue } from "react-native-reanimated";

import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { SECOND_MS } from "@/core/time/durations";

import type { Playback } from "./use-film-playback";
import { useIsGlobeActive } from "./use-globe-activity";

/** The clock of the composer's preview. It loops on the UI thread, and rests while `isSuspended`. */
export function usePreviewPlayback(timeline: FilmTimeline, isSuspended: boolean): Playback {
  const { lengthSec, posterTimeSec } = timeline;
  const isVisible = useIsGlobeActive();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isScrubbing, setIsScrubbing] = useState(false);
  // A film starts on black, which is no picture to pause on.
  const timeSec = useSharedValue(isPaused ? posterTimeSec : 0);
  const isPlaying = isVisible && !isPaused && !isScrubbing && !isSuspended;

  const clock = useFrameCallback(({ timeSincePreviousFrame }) => {
    timeSec.set((timeSec.get() + (timeSincePreviousFrame ?? 0) / SECOND_MS) % lengthSec);
  }, false);
  useEffect(() => clock.setActive(isPlaying), [clock, isPlaying]);

  const previousLengthSec = useRef(lengthSec);
  useEffect(() => {
    const scale = lengthSec / previousLengthSec.current;
    previousLengthSec.current = lengthSec;
    if (scale !== 1) timeSec.set(timeSec.get() * scale);
  }, [lengthSec, timeSec]);

  return {
    timeSec,
    lengthSec,
    isPaused,
    setIsScrubbing,
    togglePaused: () => setIsPaused(!isPaused),
    seek: (targetSec) => timeSec.set(targetSec),
  };
}
