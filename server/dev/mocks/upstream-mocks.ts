import type { Upstreams } from "../../src/dependencies.ts";
import { createAdsbLol } from "../../src/upstreams/adsb-lol.ts";
import { AERODATABOX_CHANNELS, createAeroDataBox } from "../../src/upstreams/aerodatabox.ts";
import { createAvinor } from "../../src/upstreams/avinor.ts";
import { type HttpMock, startHttpMock } from "./http-mock.ts";

export const MOCK_API_KEY = "mock-api-key";

export interface UpstreamMocks {
  provider: HttpMock;
  operator: HttpMock;
  archive: HttpMock;
  liveApi: HttpMock;
  /** The production clients, connected to these mocks. */
  clients: Omit<Upstreams, "pushSender">;
  close(): void;
}

/** Until it is scripted, each mock answers as its service does when it has no data. */
export async function startUpstreamMocks(
  getNow: () => number,
  timeoutMs = 8000,
): Promise<UpstreamMocks> {
  const provider = await startHttpMock(() => ({ status: 204 }));
  const operator = await startHttpMock(() => ({ body: "<airport><flights/></airport>" }));
  const archive = await startHttpMock(() => ({ status: 404 }));
  const liveApi = await startHttpMock(() => ({ body: { now: getNow(), ac: [] } }));
  const options = { userAgent: "Overwing", timeoutMs };

  return {
    provider,
    operator,
    archive,
    liveApi,
    clients: {
      flightProvider: createAeroDataBox({
        ...options,
        channel: { ...AERODATABOX_CHANNELS.direct, baseUrl: provider.url },
        apiKey: MOCK_API_KEY,
        requestsPerSecond: 1000,
      }),
      airportOperator: createAvinor({ ...options, baseUrl: operator.url }),
      adsbNetwork: createAdsbLol({
        ...options,
        traceBaseUrl: archive.url,
        apiBaseUrl: liveApi.url,
        getNow,
      }),
    },
    close: () => [provider, operator, archive, liveApi].forEach((mock) => mock.close()),
  };
}
