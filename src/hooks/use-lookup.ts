import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchLegs, type LookupQuery, type LookupResult } from "@/core/lookup/fetch-legs";
import { MINUTE_MS } from "@/core/time/durations";

import { useServices } from "./use-services";

/** The legs for `query`. Null searches nothing. */
export function useLookup(query: LookupQuery | null): UseQueryResult<LookupResult> {
  const services = useServices();
  return useQuery({
    queryKey: ["lookup", query],
    queryFn: query ? () => fetchLegs(services, query) : skipToken,
    staleTime: 2 * MINUTE_MS,
    meta: { isRemote: true },
  });
}
