import { expect, test } from "vitest";

import { buildSampleFlight } from "@dev/sample-flights";

import { readExifCaptureTime, readExifLocation } from "./exif";

const flight = buildSampleFlight({ route: "FRA-JFK" });
const DateTimeOriginal = "2025:03:02 14:30:00";

test.each([
  ["iOS", 33.9, 70.8],
  ["Android", -33.9, -70.8],
])("reads a south-western location in the form of %s", (_platform, GPSLatitude, GPSLongitude) => {
  const exif = { GPSLatitude, GPSLongitude, GPSLatitudeRef: "S", GPSLongitudeRef: "W" };
  expect(readExifLocation(exif)).toEqual({ lat: -33.9, lon: -70.8 });
});

test.each([
  ["absent", {}],
  ["redacted", { GPSLatitude: 0, GPSLongitude: 0 }],
  ["out of range", { GPSLatitude: 91, GPSLongitude: 8 }],
  ["not numeric", { GPSLatitude: "50/1", GPSLongitude: 8 }],
])("a location that is %s is null", (_name, exif) => {
  expect(readExifLocation(exif)).toBeNull();
});

test.each([
  ["its UTC offset", { OffsetTimeOriginal: "-03:30" }, "18:00"],
  ["the GPS clock", { GPSDateStamp: "2025:03:02", GPSTimeStamp: "12:15:00" }, "12:15"],
  ["the departure airport's zone", {}, "13:30"],
  ["that zone if the offset is blank", { OffsetTimeOriginal: "   :  " }, "13:30"],
  ["the arrival airport's zone near it", { GPSLatitude: 40.7, GPSLongitude: -74 }, "19:30"],
])("resolves the capture time by %s", (_name, exif, expectedTime) => {
  expect(readExifCaptureTime({ DateTimeOriginal, ...exif }, flight)).toBe(
    `2025-03-02T${expectedTime}:00.000Z`,
  );
});

test.each([undefined, "0000:00:00 00:00:00", "2025", 1740925800])(
  "the capture time %s is null",
  (value) => {
    expect(readExifCaptureTime({ DateTimeOriginal: value }, flight)).toBeNull();
  },
);
