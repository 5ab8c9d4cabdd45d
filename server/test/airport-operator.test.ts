import { expect } from "vitest";

import type { HttpMock } from "../dev/mocks/http-mock.ts";
import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { createFollowUpdater } from "../src/core/follow/update-cycle.ts";
import { startApi, test } from "./support/fixtures.ts";
import { postStartToken } from "./support/follow-fixtures.ts";

const DY600_URL = "/lookup?flight=DY600&date=2025-03-02";
const DY600_ROW = createProviderRow({
  number: "DY 600",
  departure: { code: "OSL", scheduled: "2025-03-02 06:10" },
  arrival: { code: "BGO", scheduled: "2025-03-02 07:05" },
});

function createRow(flight: string, direction: string, time: string, airport: string, extra = "") {
  return `<flight uniqueID="1"><flight_id>${flight}</flight_id><dom_int>D</dom_int>
    <schedule_time>2025-03-${time}:00Z</schedule_time><arr_dep>${direction}</arr_dep>
    <airport>${airport}</airport>${extra}</flight>`;
}

function serveBoards(mock: HttpMock, rowsByAirport: Record<string, string[]>) {
  mock.respond = (url) => {
    const rows = rowsByAirport[url.searchParams.get("airport") ?? ""] ?? [];
    return {
      body: `<?xml version="1.0" encoding="ISO-8859-1"?><airport name="OSL">
        <flights lastUpdate="2025-03-02T06:00:00.555631Z">${rows.join("")}</flights></airport>`,
    };
  };
}

const DY600_BOARDS = {
  OSL: [
    createRow("DY600", "D", "01T06:10", "BGO", '<status code="C"/>'),
    createRow("DY600", "D", "02T06:10", "BGO", '<status code="D" time="2025-03-02T06:25:44Z"/>'),
  ],
  BGO: [
    createRow("DY600", "A", "02T07:05", "OSL", '<status code="E" time="2025-03-02T07:18:00Z"/>'),
  ],
};

test("refines the provider's times and credits the operator", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ body: [DY600_ROW] });
  serveBoards(mocks.operator, DY600_BOARDS);

  const { body } = await api.get(DY600_URL).expect(200);

  expect(body).toMatchObject({
    legs: [
      {
        status: "airborne",
        actualDep: "2025-03-02T06:25:44.000Z",
        estimatedArr: "2025-03-02T07:18:00.000Z",
      },
    ],
    attributions: [{ id: "aerodatabox" }, { text: "Flydata fra Avinor" }],
  });
});

test("one install's exhausted quota does not cache the operator's legs for others", async ({
  api,
  dependencies,
  mocks,
}) => {
  mocks.provider.respond = () => ({ body: [DY600_ROW] });
  serveBoards(mocks.operator, DY600_BOARDS);
  const settings = { ...dependencies.settings, dailyProviderCallLimitPerInstall: 1 };
  const busyApi = await startApi({ ...dependencies, settings });
  await busyApi.get("/lookup?flight=LH400&date=2025-03-02").expect(200);
  await busyApi.get(DY600_URL).expect(429);

  expect((await api.get(DY600_URL)).body.legs).toMatchObject([{ aircraftType: "Boeing 747-8" }]);
});

test("takes a cancellation from the board", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ body: [DY600_ROW] });
  serveBoards(mocks.operator, {
    OSL: [createRow("DY600", "D", "02T06:10", "BGO", '<status code="C"/>')],
  });

  expect((await api.get(DY600_URL)).body.legs).toMatchObject([{ status: "cancelled" }]);
});

test("keeps the provider's leg when the operator fails", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ body: [DY600_ROW] });
  mocks.operator.respond = () => ({ body: "<html><body>Maintenance</body></html>" });

  const { body } = await api.get(DY600_URL).expect(200);

  expect(body).toMatchObject({
    legs: [{ status: "scheduled" }],
    attributions: [{ id: "aerodatabox" }],
  });
});

test.for([204, 401])(
  "builds a domestic leg when the provider answers %i",
  async (status, { api, mocks }) => {
    mocks.provider.respond = () => ({ status });
    serveBoards(mocks.operator, DY600_BOARDS);

    const { body } = await api.get(DY600_URL).expect(200);

    expect(body).toMatchObject({
      legs: [
        {
          lookupId: "DY600_2025-03-02_OSL",
          airline: "Norwegian",
          arrivalAirport: { icao: "ENBR", tz: "Europe/Oslo" },
          schedDep: "2025-03-02T06:10:00.000Z",
          schedArr: "2025-03-02T07:05:00.000Z",
        },
      ],
      attributions: [{ id: "avinor" }],
    });
  },
);

test("pairs each stop of a domestic route with the next", async ({ api, mocks }) => {
  serveBoards(mocks.operator, {
    BOO: [createRow("WF810", "D", "02T08:00", "SVJ", "<via_airport>LKN</via_airport>")],
    LKN: [createRow("WF810", "A", "02T08:25", "BOO"), createRow("WF810", "D", "02T08:40", "SVJ")],
    SVJ: [createRow("WF810", "A", "02T09:00", "BOO", "<via_airport>LKN</via_airport>")],
  });

  const { body } = await api.get("/lookup?flight=WF810&date=2025-03-02").expect(200);

  expect(body.legs).toMatchObject([
    { departureAirport: { iata: "BOO" }, arrivalAirport: { iata: "LKN" } },
    { departureAirport: { iata: "LKN" }, arrivalAirport: { iata: "SVJ" } },
  ]);
});

test("builds no international leg, whose foreign time is unknown", async ({ api, mocks }) => {
  serveBoards(mocks.operator, { OSL: [createRow("DY600", "D", "02T06:10", "PRG")] });

  expect((await api.get(DY600_URL)).body.legs).toEqual([]);
});

test.for(["provider", "operator"] as const)(
  "answers 502 when the %s fails and the other source has no leg",
  async (source, { api, mocks }) => {
    mocks[source].respond = () => ({ status: 403 });

    expect((await api.get(DY600_URL)).status).toBe(502);
  },
);

test.for([
  [401, 502],
  [204, 404],
] as const)(
  "after HTTP %i from the provider, the path of a domestic leg is a %i",
  async ([providerStatus, expectedStatus], { api, mocks, clock }) => {
    clock.set("2025-03-02T12:00Z");
    mocks.provider.respond = () => ({ status: providerStatus });
    serveBoards(mocks.operator, DY600_BOARDS);

    expect((await api.get("/path/DY600_2025-03-02_OSL")).status).toBe(expectedStatus);
  },
);

test("an onward international leg is a 502 while only the boards answer", async ({
  api,
  mocks,
}) => {
  mocks.provider.respond = () => ({ status: 401 });
  serveBoards(mocks.operator, DY600_BOARDS);

  expect((await postStartToken(api, { lookupId: "DY600_2025-03-02_BGO" })).status).toBe(502);
});

test("a followed leg keeps its aircraft while only the boards answer", async ({
  api,
  mocks,
  clock,
  dependencies,
}) => {
  mocks.provider.respond = () => ({ body: [DY600_ROW] });
  serveBoards(mocks.operator, DY600_BOARDS);
  await postStartToken(api, { lookupId: "DY600_2025-03-02_OSL" }).expect(200);
  mocks.provider.respond = () => ({ status: 401 });
  clock.set("2025-03-02T06:40Z");

  await createFollowUpdater(dependencies)();

  expect(mocks.liveApi.requests.map(({ url }) => url.pathname)).toEqual(["/v2/hex/3c4b21"]);
});

test("fetches a board once for different flights", async ({ api, mocks }) => {
  await api.get(DY600_URL).expect(200);
  const requestCount = mocks.operator.requests.length;

  await api.get("/lookup?flight=SK370&date=2025-03-02").expect(200);

  expect(mocks.operator.requests).toHaveLength(requestCount);
});

test.for(["flight=LH400&date=2025-03-02", "flight=DY600&date=2025-02-20"])(
  "does not ask the operator about %s",
  async (query, { api, mocks }) => {
    await api.get(`/lookup?${query}`).expect(200);

    expect(mocks.operator.requests).toEqual([]);
  },
);
