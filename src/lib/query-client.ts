import { MutationCache, QueryClient } from "@tanstack/react-query";

import { showErrorToast } from "./toast";

declare module "@tanstack/react-query" {
  interface Register {
    /** `showsOwnError` suppresses the toast for a mutation whose screen displays the failure. */
    mutationMeta: { showsOwnError?: boolean };
    /** `isRemote` marks a server query, which local writes do not invalidate. */
    queryMeta: { isRemote?: boolean };
  }
}

/** Local queries are cheap, so every write refreshes them all and no screen can go stale. */
export function refreshLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isRemote });
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // "always": the database is on the device, so Airplane Mode must not pause anything.
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsOwnError) showErrorToast(error);
      },
      onSettled() {
        void refreshLocalQueries(queryClient);
      },
    }),
  });
  return queryClient;
}
