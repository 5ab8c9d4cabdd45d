import { DAY_MS, formatDate } from "../core/time.ts";
import type { LivePosition, TimeRange } from "../core/types.ts";
import type { AdsbNetwork } from "../dependencies.ts";
import { parseLivePositions, parseTraceFile } from "./adsb-lol-response.ts";
import { createHttpClient } from "./http-client.ts";

export const ADSB_LOL_URLS = {
  traceBaseUrl: "https://adsb.lol",
  apiBaseUrl: "https://api.adsb.lol",
};

/** Older days exist only inside release archives of several gigabytes. */
const DAY_FILE_RETENTION_MS = 45 * DAY_MS;
/** 500 addresses make a URL of 3.5 KB. Few requests matter most, because the API throttles early. */
const MAX_BATCH_SIZE = 500;

export interface AdsbLolOptions {
  traceBaseUrl: string;
  apiBaseUrl: string;
  userAgent: string;
  timeoutMs: number;
  getNow(): number;
}

/** Two rolling files hold the last 24 hours; each completed UTC day has a file of its own. */
function listTracePaths(aircraftHex: string, range: TimeRange, nowMs: number): string[] {
  const directory = `traces/${aircraftHex.slice(-2)}`;
  const rollingStartMs = nowMs - DAY_MS;
  const paths: string[] = [];
  if (range.startMs < rollingStartMs) {
    const startMs = Math.max(range.startMs, nowMs - DAY_FILE_RETENTION_MS);
    const endMs = Math.min(range.endMs, rollingStartMs);
    for (let dayMs = startMs - (startMs % DAY_MS); dayMs <= endMs; dayMs += DAY_MS) {
      const day = formatDate(dayMs, "UTC").replaceAll("-", "/");
      paths.push(`globe_history/${day}/${directory}/trace_full_${aircraftHex}.json`);
    }
  }
  if (range.endMs >= rollingStartMs) {
    paths.push(
      `data/${directory}/trace_full_${aircraftHex}.json`,
      `data/${directory}/trace_recent_${aircraftHex}.json`,
    );
  }
  return paths;
}

export function createAdsbLol(options: AdsbLolOptions): AdsbNetwork {
  const { traceBaseUrl, apiBaseUrl, userAgent, timeoutMs, getNow } = options;
  const requestInit = { headers: { "User-Agent": userAgent } };
  const fetchTraceBody = createHttpClient({
    serviceName: "The ADS-B archive",
    requestInit,
    requestsPerSecond: 8,
    timeoutMs,
    noDataStatus: 404,
  });
  const fetchApiBody = createHttpClient({
    serviceName: "The ADS-B network",
    requestInit,
    requestsPerSecond: 1,
    timeoutMs,
  });

  return {
    attribution: {
      id: "adsb-lol",
      text: "Flight paths © adsb.lol contributors",
      url: "https://adsb.lol",
      license: "ODbL 1.0",
    },

    async fetchTrace(aircraftHex, range) {
      const files = await Promise.all(
        listTracePaths(aircraftHex, range, getNow()).map((path) =>
          fetchTraceBody(`${traceBaseUrl}/${path}`, parseTraceFile),
        ),
      );
      return files
        .flatMap((points) => points ?? [])
        .filter(({ timeMs }) => timeMs >= range.startMs && timeMs <= range.endMs)
        .toSorted((a, b) => a.timeMs - b.timeMs)
        .filter((point, index, points) => point.timeMs !== points[index - 1]?.timeMs);
    },

    async fetchPositions(aircraftHexes) {
      const entries: [string, LivePosition][] = [];
      for (let index = 0; index < aircraftHexes.length; index += MAX_BATCH_SIZE) {
        const batch = aircraftHexes.slice(index, index + MAX_BATCH_SIZE).join(",");
        const url = `${apiBaseUrl}/v2/hex/${batch}`;
        entries.push(...((await fetchApiBody(url, parseLivePositions)) ?? []));
      }
      return new Map(entries);
    },
  };
}
