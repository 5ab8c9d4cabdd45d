import { useLingui } from "@lingui/react/macro";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, type ComposedGesture } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import { FILM_FRAME_RATE } from "@/core/films/timeline/film-input";
import type { Playback } from "@/hooks/use-film-playback";
import { useTimeStep } from "@/hooks/use-time-step";
import { COLORS } from "@/lib/colors";
import { formatFilmTime } from "@/utils/film-text";

const THUMB_SIZE = 12;
const DRAG_ACTIVATION_PT = 4;
const ACCESSIBILITY_STEP_COUNT = 15;
const FILL_STYLE = { flex: 1, backgroundColor: COLORS.primary } as const;
const THUMB_STYLE = {
  position: "absolute",
  left: -THUMB_SIZE / 2,
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: THUMB_SIZE / 2,
  backgroundColor: COLORS.foreground,
} as const;

function createScrubGesture(
  onTouch: (touch: { x: number }) => void,
  onDragChange: (isDragging: boolean) => void,
): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_PT, DRAG_ACTIVATION_PT])
    .onStart(() => onDragChange(true))
    .onUpdate(onTouch)
    .onFinalize(() => onDragChange(false));
  return Gesture.Race(pan, Gesture.Tap().runOnJS(true).onStart(onTouch));
}

/** A thin track that seeks on a tap or a drag, with the current time after it. */
export function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const { t } = useLingui();
  const { timeSec, lengthSec, seek, setIsScrubbing } = playback;
  const [trackWidth, setTrackWidth] = useState(1);
  const currentSec = useTimeStep(timeSec, 1);
  const [currentTime, totalTime] = [formatFilmTime(currentSec), formatFilmTime(lengthSec)];

  function seekWithinFilm(targetSec: number): void {
    seek(clamp(targetSec, 0, lengthSec - 1 / FILM_FRAME_RATE));
  }

  const gesture = createScrubGesture(
    ({ x }) => seekWithinFilm((x / trackWidth) * lengthSec),
    setIsScrubbing,
  );

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (timeSec.get() / lengthSec - 1) * trackWidth }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (timeSec.get() / lengthSec) * trackWidth }],
  }));

  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait, so VoiceOver could not move it.
      accessibilityRole="adjustable"
      aria-label={t`Position in the film`}
      aria-valuetext={t`${currentTime} of ${totalTime}`}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === "increment" ? 1 : -1;
        seekWithinFilm(currentSec + (direction * lengthSec) / ACCESSIBILITY_STEP_COUNT);
      }}
      className="flex-1 flex-row items-center gap-3"
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          testID="scrubber-track"
          className="h-11 flex-1 justify-center"
          onLayout={(event) => setTrackWidth(Math.max(1, event.nativeEvent.layout.width))}
        >
          <View className="h-[3px] overflow-hidden rounded-full bg-foreground/25">
            <Animated.View style={[FILL_STYLE, fillStyle]} />
          </View>
          <Animated.View style={[THUMB_STYLE, thumbStyle]} />
        </View>
      </GestureDetector>
      <Text variant="mono" className="text-[12px]" maxFontSizeMultiplier={1.2}>
        {currentTime}
      </Text>
    </View>
  );
}
