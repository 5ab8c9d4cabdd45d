import { getAirportCode } from "../airports.ts";
import { type FlightQuery, formatLookupId } from "../lookup-id.ts";
import { formatDate, MINUTE_MS } from "../time.ts";
import type { ReportedLeg, TrackedLeg } from "../types.ts";

type MergedLeg = Omit<TrackedLeg, "lookupId" | "date">;

/** Less than the shortest round trip, and more than the taxi time between two reports. */
const SAME_DEPARTURE_TOLERANCE_MS = 45 * MINUTE_MS;

function isSameDeparture(first: ReportedLeg, second: ReportedLeg): boolean {
  if (getAirportCode(first.departureAirport) !== getAirportCode(second.departureAirport)) {
    return false;
  }
  return (["schedDep", "actualDep"] as const).some(
    (field) =>
      Math.abs(Date.parse(first[field] ?? "") - Date.parse(second[field] ?? "")) <=
      SAME_DEPARTURE_TOLERANCE_MS,
  );
}

/** A diversion is reported as the planned leg, marked diverted, plus a leg to the actual airport. */
function mergeReports(reports: ReportedLeg[]): MergedLeg {
  const planned = reports.find((report) => report.status === "diverted");
  if (!planned) {
    const operated = reports.find((report) => report.status !== "cancelled") ?? reports[0];
    return { ...operated, scheduledArrivalAirport: null };
  }
  const plannedCode = getAirportCode(planned.arrivalAirport);
  const actual = reports.find((report) => getAirportCode(report.arrivalAirport) !== plannedCode);
  if (!actual) return { ...planned, scheduledArrivalAirport: null };
  return {
    ...planned,
    arrivalAirport: actual.arrivalAirport,
    scheduledArrivalAirport: planned.arrivalAirport,
    estimatedArr: actual.estimatedArr,
    actualArr: actual.actualArr,
    aircraftHex: planned.aircraftHex ?? actual.aircraftHex,
  };
}

/** Returns one leg per departure on the requested local date, in order, each with its lookupId. */
export function assembleLegs(query: FlightQuery, reports: ReportedLeg[]): TrackedLeg[] {
  const groups: ReportedLeg[][] = [];
  for (const report of reports.toSorted((a, b) => a.schedDep.localeCompare(b.schedDep))) {
    const group = groups.find(([first]) => isSameDeparture(first, report));
    if (group) group.push(report);
    else groups.push([report]);
  }

  const legs = groups
    .map(mergeReports)
    .filter((leg) => formatDate(Date.parse(leg.schedDep), leg.departureAirport.tz) === query.date);
  const departureCodes = legs.map((leg) => getAirportCode(leg.departureAirport));
  return legs.map((leg, index) => {
    const code = departureCodes[index];
    const occurrenceIndex = departureCodes.slice(0, index).filter((other) => other === code).length;
    return { lookupId: formatLookupId(query, code, occurrenceIndex), date: query.date, ...leg };
  });
}
