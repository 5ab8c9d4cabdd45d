import { expect, test } from "vitest";

import { getFlightPhase } from "./flight";

const LATE_FLIGHT = {
  date: "2025-03-02",
  schedDep: "2025-03-02T10:00:00.000Z",
  schedArr: "2025-03-02T11:00:00.000Z",
  actualDep: "2025-03-02T12:00:00.000Z",
  actualArr: null,
};

test.each([
  ["11:30", "upcoming"],
  ["12:30", "inProgress"],
  ["13:01", "past"],
])("at %s a one-hour flight that left two hours late is %s", (time, expectedPhase) => {
  expect(getFlightPhase(LATE_FLIGHT, Date.parse(`2025-03-02T${time}Z`))).toBe(expectedPhase);
});
