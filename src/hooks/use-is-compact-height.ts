import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT = 700;

/** True on a short phone, where a globe must leave room for the screen's main content. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
