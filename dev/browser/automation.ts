import type { QueryClient } from "@tanstack/react-query";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/hooks/use-services";
import { refreshLocalQueries } from "@/lib/query-client";
import type { Services } from "@/services/services";

import { runAction, setCondition } from "../fakes/controls";

/** What end-to-end tests and screenshots reach as `window.overwing`. */
export interface Automation {
  services: Services;
  queryClient: QueryClient;
  navigate(path: string): void;
  setCondition(key: string, value: string): Promise<void>;
  runAction(key: string, argument?: unknown): Promise<unknown>;
  saveStorage(): Promise<void>;
}

declare global {
  var overwing: Automation;
}

export function AutomationBridge({ saveStorage }: Pick<Automation, "saveStorage">): null {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    globalThis.overwing = {
      services,
      queryClient,
      saveStorage,
      navigate: (path) => router.push(path),
      async setCondition(key, value) {
        setCondition(key, value);
        await refreshLocalQueries(queryClient);
      },
      async runAction(key, argument) {
        const result = await runAction(key, services, argument);
        await refreshLocalQueries(queryClient);
        return result;
      },
    };
  }, [services, queryClient, saveStorage]);
  return null;
}
