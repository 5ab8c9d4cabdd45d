import { expect, test } from "vitest";

import { getAirport } from "../dev/fakes/simulate-flight.ts";
import { getDistanceKm, getPathLengthKm } from "../src/core/geo.ts";
import { extractPath } from "../src/core/path/extract-path.ts";
import type { TracePoint } from "../src/core/types.ts";
import type { Leg } from "../src/schemas/lookup.ts";
import { createTrace } from "./support/traces.ts";

function createFlight(from: string, to: string, start: string, end: string, intervalSec?: number) {
  const schedDep = `2025-03-02T${start}:00.000Z`;
  const schedArr = `2025-03-02T${end}:00.000Z`;
  const leg: Leg = {
    lookupId: `DL1_2025-03-02_${from}`,
    flightNumber: "DL1",
    date: "2025-03-02",
    status: "landed",
    airline: null,
    aircraftType: null,
    departureAirport: getAirport(from),
    arrivalAirport: getAirport(to),
    scheduledArrivalAirport: null,
    schedDep,
    schedArr,
    estimatedDep: null,
    estimatedArr: null,
    actualDep: schedDep,
    actualArr: schedArr,
  };
  return {
    leg,
    trace: createTrace(getAirport(from), getAirport(to), schedDep, schedArr, intervalSec),
  };
}

function listTimes(trace: TracePoint[]) {
  return trace.map((point) => new Date(point.timeMs).toISOString());
}

function extractTimes(trace: TracePoint[], leg: Leg) {
  return extractPath(trace, leg)?.map((point) => point.t);
}

const outbound = createFlight("ATL", "LEX", "12:00", "13:00");
const inbound = createFlight("LEX", "ATL", "13:40", "14:40");
const secondOutbound = createFlight("ATL", "LEX", "15:20", "16:20");
const longHaul = createFlight("YVR", "NAN", "06:00", "18:00", 60);

test.for([outbound, inbound, secondOutbound])(
  "cuts the $leg.schedDep leg from a day without flags, callsigns or ground rows",
  ({ leg, trace }) => {
    const day = [...outbound.trace, ...inbound.trace, ...secondOutbound.trace];
    expect(extractTimes(day, leg)).toEqual(listTimes(trace));
  },
);

test("leaves out taxiing", () => {
  const airport = getAirport("ATL");
  const taxi = createTrace(airport, airport, "2025-03-02T11:45Z", "2025-03-02T11:59Z");
  const trace = [...taxi.map((point) => ({ ...point, isOnGround: true })), ...outbound.trace];

  expect(extractTimes(trace, outbound.leg)).toEqual(listTimes(outbound.trace));
});

test("keeps one leg across an ocean gap, despite a new-leg flag after it", () => {
  const trace = longHaul.trace.toSpliced(40, 280);
  trace[40] = { ...trace[40], hasNewLegFlag: true };

  expect(extractTimes(trace, longHaul.leg)).toEqual(listTimes(trace));
});

test("splits at an unobserved stop where the callsign changes", () => {
  const first = createFlight("JFK", "DEN", "12:00", "16:00");
  const onward = createFlight("DEN", "SFO", "16:45", "19:00");
  const firstTrace = first.trace.slice(0, -80).map((point) => ({ ...point, callsign: "DAL1" }));
  const onwardTrace = onward.trace.slice(40).map((point) => ({ ...point, callsign: "DAL2" }));

  expect(extractTimes([...firstTrace, ...onwardTrace], first.leg)).toEqual(listTimes(firstTrace));
});

test("keeps one leg when the crew corrects the callsign after take-off", () => {
  const trace = outbound.trace.map((point, index) => ({
    ...point,
    callsign: index < 10 ? "DAL9" : "DAL1",
  }));

  expect(extractTimes(trace, outbound.leg)).toEqual(listTimes(trace));
});

test.for([0, 60, 120])("drops an outlier at index %i", (index) => {
  const trace = outbound.trace.with(index, { ...outbound.trace[index], lat: 10 });

  expect(extractTimes(trace, outbound.leg)).toEqual(listTimes(trace.toSpliced(index, 1)));
});

test("drops a displaced run whose middle would be reachable", () => {
  const trace = outbound.trace.map((point, index) =>
    index >= 40 && index < 80 ? { ...point, lon: point.lon + 1 } : point,
  );

  expect(extractTimes(trace, outbound.leg)).toEqual(listTimes(trace.toSpliced(40, 40)));
});

test("keeps the true run between two outliers", () => {
  const trace = outbound.trace.map((point, index) =>
    index === 20 || index === 100 ? { ...point, lat: 10, lon: 10 } : point,
  );

  expect(extractPath(trace, outbound.leg)).toHaveLength(trace.length - 2);
});

test("thins a long trace to 2,000 points and keeps its ends and length", () => {
  const { leg, trace } = createFlight("YVR", "NAN", "06:00", "18:00", 5);

  const points = extractPath(trace, leg) ?? [];

  expect(points).toHaveLength(2000);
  expect([points[0].t, points[1999].t]).toEqual([leg.actualDep, leg.actualArr]);
  const distanceKm = getDistanceKm(leg.departureAirport, leg.arrivalAirport);
  expect(getPathLengthKm(points)).toBeCloseTo(distanceKm, 0);
});

test("accepts a path that ends at cruise after half of the distance", () => {
  expect(extractPath(longHaul.trace.slice(0, 360), longHaul.leg)).toHaveLength(360);
});

test("accepts a round trip to the departure airport", () => {
  const turn = createFlight("ATL", "MCN", "12:00", "12:20");
  const back = createFlight("MCN", "ATL", "12:21", "12:41");
  const { leg } = createFlight("ATL", "ATL", "12:00", "12:41");

  expect(extractPath([...turn.trace, ...back.trace], leg)).toHaveLength(82);
});

test.for<[string, TracePoint[], Leg]>([
  ["under 40% of the distance", longHaul.trace.slice(0, 250), longHaul.leg],
  ["neither airport", longHaul.trace.slice(30, -30), longHaul.leg],
  ["the opposite direction", inbound.trace, outbound.leg],
  ["another destination", createFlight("ATL", "MIA", "12:00", "13:40").trace, outbound.leg],
  ["nothing", [], outbound.leg],
])("returns null when the trace covers %s", ([, trace, leg]) => {
  expect(extractPath(trace, leg)).toBeNull();
});
