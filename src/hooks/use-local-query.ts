import { useQuery, type QueryKey } from "@tanstack/react-query";

import type { Services } from "@/services/services";

import { useServices } from "./use-services";

/**
 * Reads device data synchronously, so a screen has its content on the first frame, and again after
 * every mutation. `read` must not return undefined. A failure reaches the error boundary.
 */
export function useLocalQuery<Data>(queryKey: QueryKey, read: (services: Services) => Data): Data {
  const services = useServices();
  const query = useQuery({
    queryKey,
    queryFn: () => read(services),
    initialData: () => read(services),
    throwOnError: true,
    // An unobserved result is dropped, so that a screen never opens on data from before a write.
    gcTime: 0,
  });
  return query.data as Data;
}
