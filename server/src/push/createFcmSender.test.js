import { describe, expect, it, vi } from "vitest";

import buildPushMessage from "../../test/support/buildPushMessage.js";
import startMockFcm, {
  createFcmErrorHandler,
} from "../../test/support/startMockFcm.js";
import createFcmSender from "./createFcmSender.js";

// The mock verifies an assertion's expiry against the real time.
const NOW_S = Math.floor(Date.now() / 1000);
const NOW_MS = NOW_S * 1000;

async function setUpSender() {
  const gateway = await startMockFcm();
  const clock = { now: vi.fn(() => NOW_MS) };
  const sender = createFcmSender({
    config: gateway.config,
    clock,
    timeoutMs: 25_000,
  });
  return { gateway, clock, sender };
}

describe("createFcmSender", () => {
  it("reports an accepted push as sent", async () => {
    const { sender } = await setUpSender();

    expect(await sender.sendPush(buildPushMessage())).toEqual({
      status: "sent",
    });
  });

  it("sends a high-priority message that lives until the expiry", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(
      buildPushMessage({
        title: "Title",
        body: "Body",
        expiresAtMs: NOW_MS + 600_000,
      }),
    );

    expect(gateway.deliveries[0].message).toEqual({
      token: "device-token",
      notification: { title: "Title", body: "Body" },
      data: { placeId: "place-1", kind: "strike", tag: "place-1" },
      android: {
        priority: "HIGH",
        ttl: "600s",
        notification: { channel_id: "lightning-alerts", tag: "place-1" },
      },
    });
  });

  it("sends a test push without a place id", async () => {
    const { gateway, sender } = await setUpSender();

    await sender.sendPush(buildPushMessage({ kind: "test", placeId: null }));

    expect(gateway.deliveries[0].message.data).toEqual({
      kind: "test",
      tag: "test",
    });
  });

  it("requests one access token for concurrent pushes", async () => {
    const { gateway, sender } = await setUpSender();

    await Promise.all([
      sender.sendPush(buildPushMessage()),
      sender.sendPush(buildPushMessage()),
    ]);

    expect(gateway.assertions).toEqual([
      {
        grantType: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        iss: "sender@test-project.example",
        aud: `${gateway.config.url}/token`,
        scope: "https://www.googleapis.com/auth/firebase.messaging",
        iat: NOW_S,
        exp: NOW_S + 3600,
      },
    ]);
  });

  it.each([
    [58, "Bearer access-token-1"],
    [59, "Bearer access-token-2"],
  ])(
    "after %i minutes authenticates with %s",
    async (elapsedMin, expectedHeader) => {
      const { gateway, clock, sender } = await setUpSender();
      await sender.sendPush(buildPushMessage());
      clock.now.mockReturnValue(NOW_MS + elapsedMin * 60_000);

      await sender.sendPush(buildPushMessage());

      expect(gateway.deliveries[1].headers.authorization).toBe(expectedHeader);
    },
  );

  it("renews a refused access token once", async () => {
    const { gateway, sender } = await setUpSender();
    gateway.setHandler(createFcmErrorHandler(401));

    await sender.sendPush(buildPushMessage());

    expect(
      gateway.requests.map(({ headers }) => headers.authorization),
    ).toEqual(["Bearer access-token-1", "Bearer access-token-2"]);
  });

  it.each([
    [404, "UNREGISTERED", "invalidToken"],
    [404, undefined, "rejected"],
    [400, "INVALID_ARGUMENT", "rejected"],
    [403, "SENDER_ID_MISMATCH", "rejected"],
    [403, undefined, "retry"],
    [429, "QUOTA_EXCEEDED", "retry"],
    [500, "INTERNAL", "retry"],
    [503, "UNAVAILABLE", "retry"],
  ])("maps HTTP %i %s to %s", async (httpStatus, errorCode, expectedStatus) => {
    const { gateway, sender } = await setUpSender();
    gateway.setHandler(createFcmErrorHandler(httpStatus, errorCode));

    expect(await sender.sendPush(buildPushMessage())).toMatchObject({
      status: expectedStatus,
      reason: expect.stringContaining(`HTTP ${httpStatus}`),
    });
  });

  it.each([
    ["Retry-After in seconds", { "retry-after": "7" }, 7000],
    [
      "Retry-After as a date",
      { "retry-after": new Date(NOW_MS + 9000).toUTCString() },
      9000,
    ],
    ["no Retry-After", {}, 60_000],
  ])(
    "derives the delay from HTTP 429 with %s",
    async (_, headers, expectedDelayMs) => {
      const { gateway, sender } = await setUpSender();
      gateway.setHandler(createFcmErrorHandler(429, "QUOTA_EXCEEDED", headers));

      expect((await sender.sendPush(buildPushMessage())).retryAfterMs).toBe(
        expectedDelayMs,
      );
    },
  );

  it.each([200, 502])(
    "asks for a retry after HTTP %i with an HTML page",
    async (httpStatus) => {
      const { gateway, sender } = await setUpSender();
      gateway.setHandler((response) =>
        response.status(httpStatus).send("<html></html>"),
      );

      expect((await sender.sendPush(buildPushMessage())).status).toBe("retry");
    },
  );
});
