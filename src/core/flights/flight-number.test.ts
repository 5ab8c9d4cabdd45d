import { expect, test } from "vitest";

import { normalizeFlightNumber, parseFlightNumber } from "./flight-number";

test.each([
  [" lh 400 ", "LH", 400],
  ["NK\u00a02124", "NK", 2124],
  ["SU-764", "SU", 764],
  ["JOR123", "JOR", 123],
  ["BAW117", "BAW", 117],
  ["EZY8001", "EZY", 8001],
  ["DY001", "DY", 1],
  ["KL0836", "KL", 836],
  ["SQ0024", "SQ", 24],
  ["U28001", "U2", 8001],
  ["9W 5", "9W", 5],
])("parses %j", (text, airlineCode, number) => {
  expect(parseFlightNumber(text)).toEqual({ airlineCode, number });
});

test.each(["", "400", "LH", "LH0", "LH12345", "LUFT400", "12 345", "LH4O0", "LH400; DROP"])(
  "rejects %j",
  (text) => {
    expect(parseFlightNumber(text)).toBeNull();
  },
);

test("stores a number in upper case without separators or leading zeros", () => {
  expect(normalizeFlightNumber("lh 0400")).toBe("LH400");
});
