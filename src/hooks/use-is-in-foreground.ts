import { useSyncExternalStore } from "react";

import { useServices } from "./use-services";

export function useIsInForeground(): boolean {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(
    appLifecycle.subscribe,
    () => appLifecycle.getState() !== "background",
  );
}
