import { connect, createServer, type Socket } from "node:net";

import { onTestFinished } from "vitest";

import { listenOnLoopback } from "../../dev/mocks/http-mock.ts";

/** Forwards loopback connections to the test database, and can cut them all. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const server = createServer((client) => {
    const upstream = connect(target);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on("error", () => peer.destroy()).on("close", () => sockets.delete(socket));
    }
  });
  const port = await listenOnLoopback(server);
  url.host = `127.0.0.1:${port}`;

  function stop() {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stop);
  return { url: url.href, stop, restart: () => listenOnLoopback(server, port) };
}
