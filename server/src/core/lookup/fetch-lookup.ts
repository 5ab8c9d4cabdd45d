import { reserveProviderCall } from "../../db/queries/provider-usage.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../errors.ts";
import type { FlightQuery } from "../lookup-id.ts";
import { formatDate } from "../time.ts";
import type { CallLimits, Client, LookupResult, ReportedLeg } from "../types.ts";
import { assembleLegs } from "./assemble-legs.ts";
import { fetchDomesticLegs, isDateCovered, refineLeg } from "./operator-legs.ts";

export interface FetchedLookup extends LookupResult {
  /** True when a source failed or the provider has no leg, so that a later call may know more. */
  isPartial: boolean;
}

export function isQuotaError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "rate_limited";
}

async function fetchProviderLegs(
  { database, flightProvider, getNow }: Dependencies,
  query: FlightQuery,
  limits: CallLimits,
  clients: Client[],
): Promise<ReportedLeg[]> {
  const outcome = await reserveProviderCall(database, formatDate(getNow(), "UTC"), limits, clients);
  if (outcome === "quota_exhausted") {
    throw new ApiError("rate_limited", "The daily quota of this install or address is used up");
  }
  if (outcome === "budget_exhausted") {
    throw new ApiError("upstream_budget_exhausted", "The daily flight data budget is used up");
  }
  return flightProvider.fetchLegs(query);
}

async function refineLookup(
  { airportOperator, flightProvider, logger, getNow }: Dependencies,
  query: FlightQuery,
  reports: ReportedLeg[],
): Promise<FetchedLookup> {
  let refinedReports = reports;
  let isPartial = false;
  if (isDateCovered(airportOperator, query.date, getNow())) {
    try {
      refinedReports = await Promise.all(reports.map((leg) => refineLeg(airportOperator, leg)));
    } catch (error) {
      logger.warn({ err: error }, "Airport operator failed; using the provider's times");
      isPartial = true;
    }
  }
  const isRefined = refinedReports.some((leg, index) => leg !== reports[index]);
  return {
    legs: assembleLegs(query, refinedReports),
    attributions: [flightProvider.attribution, ...(isRefined ? [airportOperator.attribution] : [])],
    hasProviderFailed: false,
    isPartial,
  };
}

async function fetchDomesticLookup(
  { airportOperator, getNow }: Dependencies,
  query: FlightQuery,
): Promise<FetchedLookup> {
  const isCovered = isDateCovered(airportOperator, query.date, getNow());
  const legs = isCovered
    ? assembleLegs(query, await fetchDomesticLegs(airportOperator, query))
    : [];
  const attributions = legs.length > 0 ? [airportOperator.attribution] : [];
  return { legs, attributions, hasProviderFailed: false, isPartial: true };
}

/** Asks the provider, then the airport operator. Returns no legs only when no source failed. */
export async function fetchLookup(
  dependencies: Dependencies,
  query: FlightQuery,
  limits: CallLimits,
  clients: Client[],
): Promise<FetchedLookup> {
  let reports: ReportedLeg[];
  try {
    reports = await fetchProviderLegs(dependencies, query, limits, clients);
  } catch (error) {
    // The fallback is cached for all clients, so one client's quota must not cause it.
    if (!(error instanceof ApiError) || isQuotaError(error)) throw error;
    const domesticLookup = await fetchDomesticLookup(dependencies, query);
    if (domesticLookup.legs.length === 0) throw error;
    dependencies.logger.warn({ err: error }, "Provider failed; using the airport operator's legs");
    return { ...domesticLookup, hasProviderFailed: true };
  }
  const lookup = await refineLookup(dependencies, query, reports);
  return lookup.legs.length > 0 ? lookup : fetchDomesticLookup(dependencies, query);
}
