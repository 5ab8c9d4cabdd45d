import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type Server } from "node:http";
import type { AddressInfo, Server as TcpServer } from "node:net";

export interface MockResponse {
  status?: number;
  headers?: Record<string, string>;
  /** Strings and buffers are sent as they are, anything else as JSON. */
  body?: unknown;
}

export interface HttpMock {
  url: string;
  requests: { url: URL; headers: IncomingHttpHeaders }[];
  /** Replace it to script the next responses. */
  respond: (url: URL) => MockResponse | Promise<MockResponse>;
  close(): void;
}

/** Returns the port that the system chose. */
export async function listenOnLoopback(server: TcpServer, port = 0): Promise<number> {
  await once(server.listen(port, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

export function closeHttpServer(server: Server): void {
  server.close().closeAllConnections();
}

export async function startHttpMock(respond: HttpMock["respond"]): Promise<HttpMock> {
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? "", mock.url);
    mock.requests.push({ url, headers: request.headers });
    const { status = 200, headers, body } = await mock.respond(url);
    const isRaw = typeof body === "string" || Buffer.isBuffer(body);
    response.writeHead(status, headers).end(isRaw ? body : JSON.stringify(body));
  });
  const mock: HttpMock = {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    requests: [],
    respond,
    close: () => closeHttpServer(server),
  };
  return mock;
}
