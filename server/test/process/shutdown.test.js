import { once } from "node:events";
import { existsSync } from "node:fs";
import { request as createRequest } from "node:http";
import { createServer } from "node:net";

import { describe, expect, it } from "vitest";

import {
  AUTHORIZATION,
  buildRegistration,
} from "../support/createHttpClient.js";
import { buildFeedStrike } from "../support/feedBuilders.js";
import startLoopbackServer from "../support/startLoopbackServer.js";
import startMockEnvironment from "../support/startMockEnvironment.js";
import startMockHttpFeed from "../support/startMockHttpFeed.js";
import startServerProcess from "../support/startServerProcess.js";
import waitUntil from "../support/waitUntil.js";

/** Resolves once the server has read the headers and waits for the body. */
async function beginRegistration(port) {
  const request = createRequest(`http://127.0.0.1:${port}/devices`, {
    method: "POST",
    headers: {
      authorization: AUTHORIZATION,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(request, "continue");
  return request;
}

function waitUntilListenerCloses(server) {
  return waitUntil(() =>
    server.agent.get("/time").then(
      () => false,
      () => true,
    ),
  );
}

describe("SIGTERM", () => {
  it("lets a request in flight finish", async () => {
    const { env } = await startMockEnvironment(await startMockHttpFeed());
    const server = await startServerProcess(env);
    const request = await beginRegistration(server.port);

    server.sendSignal("SIGTERM");
    await waitUntilListenerCloses(server);
    request.end(JSON.stringify(buildRegistration()));

    const [response] = await once(request, "response");
    expect(response.resume().statusCode).toBe(201);
  });

  it("closes the database and exits with code 0", async () => {
    const { env } = await startMockEnvironment(await startMockHttpFeed());
    const server = await startServerProcess(env);
    const { deviceId } = await server.registerDevice({ platform: "ios" });
    // Opens the APNs connection, which must not keep the process alive.
    await server.agent
      .post(`/devices/${deviceId}/test-alert`)
      .expect({ result: "sent" });

    const { code } = await server.sendSignal("SIGTERM");

    expect(code).toBe(0);
    // SQLite removes the write-ahead log when its last connection closes.
    expect(existsSync(`${env.DATABASE_PATH}-wal`)).toBe(false);
  });

  it("ends the process while the APNs connection hangs", async () => {
    const feed = await startMockHttpFeed();
    const { port, sockets } = await startLoopbackServer(createServer());
    const { env } = await startMockEnvironment(feed, {
      APNS_URL: `https://127.0.0.1:${port}`,
    });
    const server = await startServerProcess(env);
    await server.registerDevice({ platform: "ios" });
    feed.publishStrikes([buildFeedStrike({ timeMs: Date.now() })]);
    await waitUntil(() => sockets.length > 0);

    expect(await server.sendSignal("SIGTERM")).toMatchObject({ code: 0 });
  });
});
