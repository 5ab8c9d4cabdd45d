import { z } from "zod";

const RELEASE_API_URL = z.url({ protocol: /^https$/ });

/** Returns `value`, the server address of a release build, or throws if it is not an HTTPS URL. */
export function parseReleaseApiUrl(value: string | undefined): string {
  const result = RELEASE_API_URL.safeParse(value);
  if (result.success) return result.data;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${JSON.stringify(value)}`);
}
