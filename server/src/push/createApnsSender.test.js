import http2 from "node:http2";
import { createServer } from "node:net";

import { jwtVerify } from "jose";
import { describe, expect, it, onTestFinished } from "vitest";

import buildPushMessage from "../../test/support/buildPushMessage.js";
import startLoopbackServer from "../../test/support/startLoopbackServer.js";
import startMockApns, {
  createApnsErrorHandler,
} from "../../test/support/startMockApns.js";
import trustCertificate from "../../test/support/trustCertificate.js";
import createApnsSender from "./createApnsSender.js";

function createSender(config, timeoutMs = 25_000) {
  const sender = createApnsSender({ config, timeoutMs });
  onTestFinished(() => sender.close());
  return sender;
}

async function setUpSender({ timeoutMs } = {}) {
  const gateway = await startMockApns();
  trustCertificate(gateway.certificateFile);
  return { gateway, sender: createSender(gateway.config, timeoutMs) };
}

describe("createApnsSender", () => {
  it("reports an accepted push as sent", async () => {
    const { sender } = await setUpSender();

    expect(await sender.sendPush(buildPushMessage())).toEqual({
      status: "sent",
    });
  });

  it("sends the text and the place id to the device token", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(buildPushMessage({ title: "Title", body: "Body" }));

    expect(gateway.deliveries[0].token).toBe("device-token");
    expect(gateway.deliveries[0].payload).toEqual({
      aps: {
        alert: { title: "Title", body: "Body" },
        sound: "default",
        "thread-id": "place-1",
        "interruption-level": "time-sensitive",
      },
      body: { placeId: "place-1", kind: "strike" },
    });
  });

  it("sets the topic, the expiry and the collapse id", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(buildPushMessage({ expiresAtMs: 1_748_786_602_500 }));

    expect(gateway.deliveries[0].headers).toMatchObject({
      "apns-topic": "com.example.nearbolt",
      "apns-push-type": "alert",
      "apns-expiration": "1748786602",
      "apns-collapse-id": "place-1",
    });
  });

  it("sends a test push without a place id", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(buildPushMessage({ kind: "test", placeId: null }));

    expect(gateway.deliveries[0].payload.body).toEqual({ kind: "test" });
  });

  it("authenticates with a token signed by the configured key", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(buildPushMessage());

    const [, providerToken] =
      gateway.deliveries[0].headers.authorization.split(" ");
    expect(await jwtVerify(providerToken, gateway.publicKey)).toMatchObject({
      protectedHeader: { alg: "ES256", kid: "TESTKEYID1" },
      payload: { iss: "TESTTEAMID" },
    });
  });

  it("escapes the device token in the request path", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(buildPushMessage({ token: "a/b c" }));

    expect(gateway.requests[0].headers[":path"]).toBe("/3/device/a%2Fb%20c");
  });

  it("reuses one connection", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(buildPushMessage());
    await sender.sendPush(buildPushMessage());

    expect(gateway.sockets).toHaveLength(1);
  });

  it.each([
    [410, "Unregistered", "invalidToken"],
    [400, "BadDeviceToken", "rejected"],
    [413, "PayloadTooLarge", "rejected"],
    [403, "InvalidProviderToken", "retry"],
    [403, "ExpiredProviderToken", "retry"],
    [429, "TooManyRequests", "retry"],
    [500, "InternalServerError", "retry"],
    [503, "ServiceUnavailable", "retry"],
  ])(
    "maps HTTP %i %s to %s after one request",
    async (httpStatus, reason, expectedStatus) => {
      const { gateway, sender } = await setUpSender();
      gateway.setHandler(createApnsErrorHandler(httpStatus, reason));

      const result = await sender.sendPush(buildPushMessage());

      expect(result).toEqual({
        status: expectedStatus,
        reason: expect.stringContaining(`HTTP ${httpStatus}`),
      });
      expect(gateway.requests).toHaveLength(1);
    },
  );

  it("asks for a retry when the gateway does not respond", async () => {
    const { gateway, sender } = await setUpSender({ timeoutMs: 100 });
    gateway.setHandler(() => {});

    expect(await sender.sendPush(buildPushMessage())).toEqual({
      status: "retry",
      reason: expect.stringContaining("timeout"),
    });
  });

  it("asks for a retry when the TLS handshake hangs", async () => {
    const { config } = await startMockApns();
    const { port } = await startLoopbackServer(createServer());
    const sender = createSender(
      { ...config, url: `https://127.0.0.1:${port}` },
      100,
    );

    expect((await sender.sendPush(buildPushMessage())).status).toBe("retry");
  });

  it("sends nothing to a gateway with an untrusted certificate", async () => {
    const gateway = await startMockApns();

    await createSender(gateway.config).sendPush(buildPushMessage());

    expect(gateway.requests).toEqual([]);
  });

  it("opens a new connection after a request gets no response", async () => {
    const { gateway, sender } = await setUpSender();
    gateway.setHandler((response) =>
      response.stream.close(http2.constants.NGHTTP2_CANCEL),
    );
    await sender.sendPush(buildPushMessage());
    gateway.setHandler(gateway.acceptPush);

    await sender.sendPush(buildPushMessage());

    expect(gateway.sockets).toHaveLength(2);
  });
});
