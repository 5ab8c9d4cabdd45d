import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

/** True while the screen is focused and the app is not in the background. */
export function useIsGlobeActive(): boolean {
  const [isActive, setIsActive] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const updateIsActive = (): void => setIsActive(AppState.currentState !== "background");
      updateIsActive();
      const subscription = AppState.addEventListener("change", updateIsActive);
      return () => {
        subscription.remove();
        setIsActive(false);
      };
    }, []),
  );
  return isActive;
}
