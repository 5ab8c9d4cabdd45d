import { useEffect, useRef, useState } from "react";
import { useFrameCallback, useReducedMotion, useSharedValue } from "react-native-reanimated";

import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { SECOND_MS } from "@/core/time/durations";

import type { Playback } from "./use-film-playback";
import { useIsGlobeActive } from "./use-globe-activity";

export interface PreviewOptions {
  /** Holds the picture still, so that an export has the GPU. */
  isSuspended: boolean;
  /** A change moves the clock to the middle of this leg. */
  selectedLegIndex: number | null;
}

/** The clock of the composer's preview. It loops on the UI thread. */
export function usePreviewPlayback(
  timeline: FilmTimeline,
  { isSuspended, selectedLegIndex }: PreviewOptions,
): Playback {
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

  const selectedLeg = selectedLegIndex === null ? null : timeline.legs[selectedLegIndex];
  const legMiddleSec = selectedLeg && (selectedLeg.startSec + selectedLeg.endSec) / 2;
  useEffect(() => {
    if (legMiddleSec !== null) timeSec.set(legMiddleSec);
  }, [legMiddleSec, timeSec]);

  return {
    timeSec,
    lengthSec,
    isPaused,
    setIsScrubbing,
    togglePaused: () => setIsPaused(!isPaused),
    seek: (targetSec) => timeSec.set(targetSec),
  };
}
