import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { SECOND_MS } from "@/core/time/durations";

import { useIsGlobeActive } from "./use-globe-activity";

/** What a scrubber and a play button need of a preview or a video. */
export interface Playback {
  timeSec: SharedValue<number>;
  lengthSec: number;
  isPaused: boolean;
  togglePaused: () => void;
  seek: (timeSec: number) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
}

interface FilmPlayback extends Playback {
  player: VideoPlayer;
  hasFailed: boolean;
}

const TIME_UPDATE_INTERVAL_SEC = 0.2;

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  // A film has no sound, so it must not stop the user's music.
  player.muted = true;
  player.audioMixingMode = "mixWithOthers";
}

function seekPlayer(player: VideoPlayer, timeSec: number): void {
  player.currentTime = timeSec;
}

/** Loops the video at `uri` while its screen is visible. */
export function useFilmPlayback(uri: string, lengthSec: number): FilmPlayback {
  const player = useVideoPlayer(uri, configurePlayer);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const isVisible = useIsGlobeActive();
  const [isPaused, setIsPaused] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const timeSec = useSharedValue(0);
  const hasFailed = status === "error";
  const isPlaying = isVisible && !isPaused && !isScrubbing && !hasFailed;

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (!isPlaying) return;
    const hasLooped = currentTime < timeSec.get();
    const duration = hasLooped ? 0 : TIME_UPDATE_INTERVAL_SEC * SECOND_MS;
    timeSec.set(withTiming(currentTime, { duration, easing: Easing.linear }));
  });

  return {
    player,
    hasFailed,
    timeSec,
    lengthSec,
    isPaused,
    setIsScrubbing,
    togglePaused: () => setIsPaused(!isPaused),
    seek(targetSec) {
      timeSec.set(targetSec);
      seekPlayer(player, targetSec);
    },
  };
}
