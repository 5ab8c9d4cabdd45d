import { generateKeyPairSync, type KeyObject } from "node:crypto";
import { createSecureServer, type IncomingHttpHeaders } from "node:http2";
import { text } from "node:stream/consumers";

import type { Logger } from "pino";
import { generate as generateCertificate } from "selfsigned";

import type { ActivityPayload } from "../../src/core/follow/activity-push.ts";
import type { PushSender } from "../../src/dependencies.ts";
import { createApnsSender } from "../../src/upstreams/apns.ts";
import { listenOnLoopback } from "./http-mock.ts";

export interface ReceivedPush {
  token: string;
  headers: IncomingHttpHeaders;
  payload: ActivityPayload;
  sizeBytes: number;
}

export interface ApnsMock {
  pushes: ReceivedPush[];
  /** The refusal for the next pushes, or null to accept them. */
  refusal: { status: number; reason: string } | null;
  /** Verifies the provider tokens of the senders. */
  publicKey: KeyObject;
  /** The production sender, connected to this mock. */
  createSender(logger: Logger): PushSender;
  close(): void;
}

export async function startApnsMock(): Promise<ApnsMock> {
  const { cert, private: tlsKey } = await generateCertificate(undefined, {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
  });
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const key = privateKey.export({ type: "pkcs8", format: "pem" });

  const server = createSecureServer({ cert, key: tlsKey }, async (request, response) => {
    const body = await text(request);
    mock.pushes.push({
      token: request.url.replace("/3/device/", ""),
      headers: request.headers,
      payload: JSON.parse(body),
      sizeBytes: Buffer.byteLength(body),
    });
    response.writeHead(mock.refusal?.status ?? 200);
    response.end(mock.refusal ? JSON.stringify({ reason: mock.refusal.reason }) : "");
  });
  const port = await listenOnLoopback(server);
  const token = { key, keyId: "TESTKEY001", teamId: "TESTTEAM01" };

  const mock: ApnsMock = {
    pushes: [],
    refusal: null,
    publicKey,
    createSender: (logger) =>
      createApnsSender({
        provider: { token, address: "127.0.0.1", port, ca: [cert] },
        bundleId: "com.example.overwing",
        logger,
      }),
    close: () => void server.close(),
  };
  return mock;
}
