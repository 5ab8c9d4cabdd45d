import createClient, { type Client } from "openapi-fetch";

import type { BaseServices } from "@/services/services";

import type { paths } from "./schema";

export type ApiClient = Client<paths>;

const TIMEOUT_MS = 10_000;
const INSTALL_ID_KEY = "install-id";

type ClientServices = Pick<BaseServices, "apiUrl" | "secureStore" | "createId">;

async function loadInstallId({ secureStore, createId }: ClientServices): Promise<string> {
  const storedId = await secureStore.getItem(INSTALL_ID_KEY);
  if (storedId !== null) return storedId;
  const installId = createId();
  await secureStore.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

/** Every call carries the install id, and rejects on a network error or after 10 s. */
export function createApiClient(services: ClientServices, sendRequest: typeof fetch): ApiClient {
  let installId: Promise<string> | undefined;

  // Shared by concurrent first calls, which would otherwise each create an id.
  function getInstallId(): Promise<string> {
    installId ??= loadInstallId(services).catch((error: unknown) => {
      installId = undefined;
      throw error;
    });
    return installId;
  }

  return createClient<paths>({
    baseUrl: services.apiUrl,
    async fetch(request) {
      request.headers.set("X-Install-Id", await getInstallId());
      return sendRequest(request, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    },
  });
}
