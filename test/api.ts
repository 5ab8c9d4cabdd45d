import { createApiClient } from "@/api/client";
import type { BaseServices } from "@/services/services";

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

/** The real API client on a server function. `respond` returns a JSON body or a Response, or throws. */
export function createTestApi(base: BaseServices, respond: (request: RecordedRequest) => unknown) {
  const requests: RecordedRequest[] = [];
  const apiClient = createApiClient(base, async (input) => {
    const request = input as Request;
    const url = new URL(request.url);
    const bodyText = await request.text();
    const recorded = {
      method: request.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(request.headers),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    requests.push(recorded);
    const result = await respond(recorded);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  });
  return { apiClient, requests };
}
