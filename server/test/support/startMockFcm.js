import { generateKeyPairSync } from "node:crypto";
import { writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";

import express from "express";
import { jwtVerify } from "jose";

import createTemporaryDirectory from "./createTemporaryDirectory.js";
import startLoopbackServer from "./startLoopbackServer.js";

const { privateKey, publicKey } = generateKeyPairSync("rsa", {
  modulusLength: 2048,
});

function writeServiceAccountFile(tokenUrl) {
  const filePath = join(createTemporaryDirectory(), "service-account.json");
  const serviceAccount = {
    project_id: "test-project",
    client_email: "sender@test-project.example",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    token_uri: tokenUrl,
  };
  writeFileSync(filePath, JSON.stringify(serviceAccount));
  return filePath;
}

/** Returns a handler that answers with FCM's documented error body. */
export function createFcmErrorHandler(status, errorCode, headers = {}) {
  const detail = {
    "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
    errorCode,
  };
  return (response) =>
    response
      .status(status)
      .set(headers)
      .json({ error: { code: status, details: [detail] } });
}

/**
 * Starts FCM's send endpoint and its OAuth token endpoint. `requests` holds
 * every send request and `deliveries` the accepted ones.
 */
export default async function startMockFcm() {
  const assertions = [];
  const requests = [];
  const deliveries = [];

  function acceptPush(response, request) {
    deliveries.push(request);
    response.json({
      name: `projects/test-project/messages/${requests.length}`,
    });
  }
  let handler = acceptPush;

  const app = express().use(express.json(), express.urlencoded());
  app.post("/token", async ({ body }, response) => {
    const { payload } = await jwtVerify(body.assertion, publicKey);
    assertions.push({ ...payload, grantType: body.grant_type });
    response.json({
      access_token: `access-token-${assertions.length}`,
      expires_in: 3599,
    });
  });
  app.post(
    "/v1/projects/test-project/messages\\:send",
    ({ body, headers }, response) => {
      const { message } = body;
      requests.push({
        token: message.token,
        kind: message.data.kind,
        headers,
        message,
      });
      handler(response, requests.at(-1));
    },
  );
  const { port } = await startLoopbackServer(createServer(app));
  const url = `http://127.0.0.1:${port}`;

  return {
    config: {
      url,
      serviceAccountFile: writeServiceAccountFile(`${url}/token`),
    },
    assertions,
    requests,
    deliveries,
    acceptPush,

    /** Replaces `acceptPush` with another `(response, request)` handler. */
    setHandler(newHandler) {
      handler = newHandler;
    },
  };
}
