import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { prepareStorage } from "@/core/storage/prepare-storage";
import { FONT_FILES } from "@/lib/fonts";

import { useServices } from "./use-services";

/** True once storage and fonts are ready. A failure reaches the error boundary, which can retry. */
export function useLaunch(): boolean {
  const services = useServices();
  const [isReady, setIsReady] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    loadAsync(FONT_FILES)
      .then(() => prepareStorage(services))
      .then(() => setIsReady(true), setError)
      .finally(hide);
  }, [services]);

  if (error) throw error;
  return isReady;
}
