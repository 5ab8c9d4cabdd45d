import { useCalendars, useLocales } from "expo-localization";

import { getEntitlement } from "@/core/settings/entitlement";
import { getSettings, type Settings, type Units } from "@/core/settings/settings";

import { useLocalQuery } from "./use-local-query";

export function useSettings(): Settings {
  return useLocalQuery(["settings"], ({ database }) => getSettings(database));
}

export function useEntitlement(): ReturnType<typeof getEntitlement> {
  return useLocalQuery(["entitlement"], ({ database }) => getEntitlement(database));
}

/** The user's choice, or else the custom of the device's region. */
export function useUnits(): Units {
  const [{ measurementSystem }] = useLocales();
  const usesMiles = measurementSystem === "us" || measurementSystem === "uk";
  return useSettings().units ?? (usesMiles ? "mi" : "km");
}

export function useUses24HourClock(): boolean {
  const [{ uses24hourClock }] = useCalendars();
  return uses24hourClock ?? true;
}
