import { useState } from "react";
import { View } from "react-native";

// jest-expo has no mock of expo-video's native classes, without which the package throws on import.
export const useVideoPlayer = jest.fn((source: string, setUp: (player: object) => void) => {
  const [player] = useState(() => {
    const listeners = new Map<string, Set<(event: object) => void>>();
    const newPlayer = {
      source,
      status: "readyToPlay",
      currentTime: 0,
      play: jest.fn(),
      pause: jest.fn(),
      emit: (name: string, event: object) => listeners.get(name)?.forEach((call) => call(event)),
      addListener(name: string, listener: (event: object) => void) {
        listeners.set(name, (listeners.get(name) ?? new Set()).add(listener));
        return { remove: () => listeners.get(name)?.delete(listener) };
      },
    };
    setUp(newPlayer);
    return newPlayer;
  });
  return player;
});

export const VideoView = View;
