import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "./use-services";

/** The current time in epoch milliseconds, renewed every `intervalMs` and on return to the app. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const interval = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock, intervalMs]);
  return now;
}
