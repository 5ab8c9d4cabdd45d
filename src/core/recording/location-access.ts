import type { LocationProvider } from "@/services/location-provider";

export type LocationProblem = "servicesOff" | "denied" | "approximate" | "foregroundOnly";

/** `askable`: the system can still show a prompt for what is missing. */
export type LocationAccess = "granted" | "askable" | LocationProblem;

/** With `hasAsked`, a prompt that could be shown again counts as refused. */
export async function getLocationAccess(
  locationProvider: LocationProvider,
  { hasAsked }: { hasAsked: boolean },
): Promise<LocationAccess> {
  const { areServicesEnabled, foreground, background, isPrecise } =
    await locationProvider.getPermissions();
  if (!areServicesEnabled) return "servicesOff";
  if (foreground !== "granted") return foreground === "askable" && !hasAsked ? "askable" : "denied";
  if (!isPrecise) return "approximate";
  if (background === "granted") return "granted";
  return background === "askable" && !hasAsked ? "askable" : "foregroundOnly";
}

/** Shows the foreground prompt, then the background prompt unless the first already failed. */
export async function requestLocationAccess(
  locationProvider: LocationProvider,
): Promise<LocationAccess> {
  await locationProvider.requestForegroundPermission();
  const access = await getLocationAccess(locationProvider, { hasAsked: true });
  if (access !== "foregroundOnly") return access;
  await locationProvider.requestBackgroundPermission();
  return getLocationAccess(locationProvider, { hasAsked: true });
}

/** Whether no usable fix can arrive. Updates that began in the foreground need no more than it. */
export function isBlockingFixes(access: LocationAccess): access is LocationProblem {
  return access === "servicesOff" || access === "denied" || access === "approximate";
}
