import { z } from "zod";

const RELEASE_API_URL = z.url({ protocol: /^https$/ });

/** Stops a release build whose server address, `value`, is missing or not HTTPS. */
export function assertReleaseApiUrl(value: string | undefined): void {
  if (RELEASE_API_URL.safeParse(value).success) return;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${JSON.stringify(value)}`);
}
