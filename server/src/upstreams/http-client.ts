import { setTimeout as sleep } from "node:timers/promises";

import PQueue from "p-queue";

import { ApiError } from "../core/errors.ts";
import { MINUTE_MS, SECOND_MS } from "../core/time.ts";

export interface HttpClientOptions {
  /** Names the service in errors that the app receives, so it describes the role. */
  serviceName: string;
  requestInit: RequestInit;
  requestsPerSecond: number;
  /** Covers queueing, backoff, both attempts and reading the body. */
  timeoutMs: number;
  /** The status with which the service says that it has no data. */
  noDataStatus?: number;
}

/** Resolves to null for `noDataStatus`. Any failure, also one in `parseBody`, is an ApiError. */
export type HttpClient = <Body>(
  url: string,
  parseBody: (bytes: Buffer) => Body | Promise<Body>,
) => Promise<Body | null>;

const RETRY_DELAY_MS = 250;
const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { serviceName, requestInit, requestsPerSecond, timeoutMs, noDataStatus } = options;
  const queue = new PQueue({ interval: SECOND_MS, intervalCap: requestsPerSecond, strict: true });
  let throttledCount = 0;
  let pausedUntilMs = 0;

  function updateBackoff(response: Response): void {
    if (response.ok) throttledCount = 0;
    // Concurrent requests that are refused together count as one refusal.
    if (response.status !== 429 || Date.now() < pausedUntilMs) return;
    const retryAfterMs = Number(response.headers.get("Retry-After")) * SECOND_MS;
    const backoffMs = retryAfterMs > 0 ? retryAfterMs : INITIAL_BACKOFF_MS * 2 ** throttledCount;
    pausedUntilMs = Date.now() + Math.min(backoffMs, MAX_BACKOFF_MS);
    throttledCount++;
  }

  async function sendRequest(url: string, signal: AbortSignal): Promise<[number, Buffer]> {
    const pauseMs = pausedUntilMs - Date.now();
    if (pauseMs > timeoutMs / 2) throw new Error(`Backing off for ${pauseMs} ms after HTTP 429`);
    if (pauseMs > 0) await sleep(pauseMs, undefined, { signal });
    const response = await queue.add(() => fetch(url, { ...requestInit, signal }), { signal });
    updateBackoff(response);
    return [response.status, Buffer.from(await response.arrayBuffer())];
  }

  return async (url, parseBody) => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      let [status, bytes] = await sendRequest(url, signal);
      if (status === 429 || status >= 500) {
        await sleep(RETRY_DELAY_MS, undefined, { signal });
        [status, bytes] = await sendRequest(url, signal);
      }
      if (status === noDataStatus) return null;
      if (status !== 200) throw new Error(`HTTP ${status}`);
      return await parseBody(bytes);
    } catch (cause) {
      throw signal.aborted
        ? new ApiError("upstream_timeout", `${serviceName} took over ${timeoutMs} ms`)
        : new ApiError("upstream_failed", `${serviceName} gave no usable response`, { cause });
    }
  };
}
