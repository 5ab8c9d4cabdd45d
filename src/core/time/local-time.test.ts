import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";

import { isCalendarDate, resolveLocalTime, toLocalTime } from "./local-time";

const timeZones = fc.constantFrom(
  "UTC",
  "Europe/Berlin",
  "America/St_Johns",
  "America/Sao_Paulo",
  "Africa/Monrovia",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
const instants = fc.integer({ min: Date.UTC(1950, 0), max: Date.UTC(2045, 0) });

test.each([
  ["2024-02-29", true],
  ["2025-12-31", true],
  ["2025-02-29", false],
  ["2025-03-00", false],
  ["2025-00-15", false],
  ["2025-13-01", false],
  ["2025-3-1", false],
])("isCalendarDate of %s is %s", (date, expected) => {
  expect(isCalendarDate(date)).toBe(expected);
});

test("toLocalTime agrees with Luxon", () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, zone) => {
      const { date, time } = toLocalTime(instant, zone);
      const expected = DateTime.fromMillis(instant, { zone }).toFormat("yyyy-MM-dd HH:mm");
      expect(`${date} ${time}`).toBe(expected);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ["Europe/Berlin", "2024-10-27"],
  ["America/Sao_Paulo", "2018-02-18"],
  ["Pacific/Auckland", "2024-04-07"],
  ["Pacific/Auckland", "2024-09-29"],
  ["Australia/Lord_Howe", "2024-04-07"],
])("resolveLocalTime inverts toLocalTime around the clock change in %s on %s", (zone, date) => {
  for (let halfHourIndex = -96; halfHourIndex <= 96; halfHourIndex++) {
    const instant = Date.parse(date) + halfHourIndex * 1_800_000;
    expect(resolveLocalTime(toLocalTime(instant, zone), zone).instants).toContain(instant);
  }
});

test("summer time that lasted only a week is applied", () => {
  for (let day = 9; day <= 14; day++) {
    expect(toLocalTime(Date.UTC(2000, 9, day, 12), "America/Recife").time).toBe("10:00");
  }
});

test("a time that occurs twice gives both instants, earliest first", () => {
  expect(resolveLocalTime({ date: "2024-11-03", time: "01:30" }, "America/Los_Angeles")).toEqual({
    instants: [Date.parse("2024-11-03T08:30Z"), Date.parse("2024-11-03T09:30Z")],
    shiftedTime: null,
  });
});

test("a time that does not exist moves forward", () => {
  expect(resolveLocalTime({ date: "2024-03-31", time: "02:30" }, "Europe/Copenhagen")).toEqual({
    instants: [Date.parse("2024-03-31T01:30Z")],
    shiftedTime: "03:30",
  });
});

test.each([
  ["2025-02-30", "10:00", "UTC"],
  ["2025-03-02", "25:00", "UTC"],
  ["2025-03-02", "10:00", "Europe/Atlantis"],
])("date=%s time=%s timeZone=%s is invalid", (date, time, timeZone) => {
  expect(() => resolveLocalTime({ date, time }, timeZone)).toThrow(
    expect.objectContaining({ code: "invalid_local_time" }),
  );
});
