import { use } from "react";

import { getEntitlement } from "@/core/settings/entitlement";
import { getSettings, type Settings, type Units } from "@/core/settings/settings";

import { DeviceLocaleContext } from "./use-device-locale";
import { useLocalQuery } from "./use-local-query";

export function useSettings(): Settings {
  return useLocalQuery(["settings"], ({ database }) => getSettings(database));
}

export function useEntitlement(): ReturnType<typeof getEntitlement> {
  return useLocalQuery(["entitlement"], ({ database }) => getEntitlement(database));
}

/** The user's choice, or else the custom of the device's region. */
export function useUnits(): Units {
  const { units } = use(DeviceLocaleContext);
  return useSettings().units ?? units;
}

export function useUses24HourClock(): boolean {
  return use(DeviceLocaleContext).uses24HourClock;
}
