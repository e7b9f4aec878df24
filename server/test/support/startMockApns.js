import { generateKeyPairSync } from "node:crypto";
import { writeFileSync } from "node:fs";
import { createSecureServer } from "node:http2";
import { join } from "node:path";
import { json } from "node:stream/consumers";

import selfsigned from "selfsigned";

import createTemporaryDirectory from "./createTemporaryDirectory.js";
import startLoopbackServer from "./startLoopbackServer.js";

const IP_ADDRESS_NAME_TYPE = 7;

const signingKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
const tlsKeys = await selfsigned.generate(
  [{ name: "commonName", value: "Mock APNs" }],
  {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [
      {
        name: "subjectAltName",
        altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: "127.0.0.1" }],
      },
    ],
  },
);

function writeCredentialFiles() {
  const directory = createTemporaryDirectory();
  const keyFile = join(directory, "signing-key.p8");
  const certificateFile = join(directory, "certificate.pem");
  writeFileSync(
    keyFile,
    signingKeys.privateKey.export({ type: "pkcs8", format: "pem" }),
  );
  writeFileSync(certificateFile, tlsKeys.cert);
  return { keyFile, certificateFile };
}

/** Returns a handler that answers with APNs' documented error body. */
export function createApnsErrorHandler(status, reason) {
  return (response) =>
    response.writeHead(status).end(JSON.stringify({ reason }));
}

/**
 * Starts an APNs gateway: HTTP/2 over TLS with a self-signed certificate.
 * `requests` holds every request and `deliveries` the accepted ones.
 */
export default async function startMockApns() {
  const requests = [];
  const deliveries = [];

  function acceptPush(response, request) {
    deliveries.push(request);
    response.end();
  }
  let handler = acceptPush;

  const server = createSecureServer({
    key: tlsKeys.private,
    cert: tlsKeys.cert,
  });
  server.on("request", async (request, response) => {
    // A client that is killed leaves its request body incomplete.
    const payload = await json(request).catch(() => null);
    if (!payload) return;
    const token = request.url.replace("/3/device/", "");
    requests.push({
      token,
      kind: payload.body.kind,
      headers: request.headers,
      payload,
    });
    handler(response, requests.at(-1));
  });
  const { port, sockets } = await startLoopbackServer(server);
  const { keyFile, certificateFile } = writeCredentialFiles();

  return {
    config: {
      url: `https://127.0.0.1:${port}`,
      keyFile,
      keyId: "TESTKEYID1",
      teamId: "TESTTEAMID",
      topic: "com.example.nearbolt",
    },
    certificateFile,
    publicKey: signingKeys.publicKey,
    sockets,
    requests,
    deliveries,
    acceptPush,

    /** Replaces `acceptPush` with another `(response, request)` handler. */
    setHandler(newHandler) {
      handler = newHandler;
    },
  };
}
