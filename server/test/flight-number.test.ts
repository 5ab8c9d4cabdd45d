import { expect, test } from "vitest";

import { normalizeFlightNumber } from "../src/core/flight-number.ts";
import { formatLookupId, parseLookupId } from "../src/core/lookup-id.ts";

test.each([
  [" lh 400 ", "LH400"],
  ["NK\u00a02124", "NK2124"],
  ["SU-764", "SU764"],
  ["JOR123", "JOR123"],
  ["BAW117", "BAW117"],
  ["EZY8001", "EZY8001"],
  ["DY001", "DY1"],
  ["KL0836", "KL836"],
  ["SQ0024", "SQ24"],
  ["D85622", "D85622"],
  ["4U 9525", "4U9525"],
])("normalizes %j to %s", (text, expected) => {
  expect(normalizeFlightNumber(text)).toBe(expected);
});

test.each(["", "LH", "400", "12345", "LH12345", "LH0", "LUFT400", "LH400/1"])(
  "rejects %j as a flight number",
  (text) => {
    expect(normalizeFlightNumber(text)).toBeNull();
  },
);

test("a lookupId gives back its flight number and date", () => {
  const query = { flightNumber: "WF902", date: "2025-03-02" };
  expect(parseLookupId(formatLookupId(query, "TOS", 1))).toEqual(query);
});

test.each(["LH400", "LH0400_2025-03-02_FRA", "LH400_2025-02-30_FRA", "LH400_0000-01-01_FRA"])(
  "rejects %j as a lookupId",
  (lookupId) => {
    expect(parseLookupId(lookupId)).toBeNull();
  },
);
