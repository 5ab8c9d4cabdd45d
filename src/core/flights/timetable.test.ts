import { expect, test } from "vitest";

import { buildSampleFlight, getSampleAirport } from "@dev/sample-flights";

import { getTimetable } from "./timetable";

test("shows an overnight arrival in local time with its day offset", () => {
  const flight = buildSampleFlight({
    route: "LAX-SYD",
    departure: "2025-02-10T22:30",
    durationMin: 900,
  });
  expect(getTimetable(flight).arrival).toEqual({
    current: { time: "08:30", dayOffset: 2 },
    superseded: null,
  });
});

test("supersedes a scheduled time with a different actual one", () => {
  const { departure } = getTimetable(buildSampleFlight({ actualDep: "2025-03-02T10:07:00.000Z" }));
  expect([departure.current.time, departure.superseded.time]).toEqual(["11:07", "10:55"]);
});

test("shows each arrival of a diverted flight in its own airport's zone", () => {
  const { arrival } = getTimetable(
    buildSampleFlight({
      route: "SFO-PHX",
      departure: "2025-10-07T10:45",
      plannedArrivalAirport: getSampleAirport("DFW"),
      schedArr: "2025-10-07T21:15:00.000Z",
      actualArr: "2025-10-07T19:50:00.000Z",
    }),
  );
  expect([arrival.current.time, arrival.superseded.time]).toEqual(["12:50", "16:15"]);
});
