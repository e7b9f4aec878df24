import { describe, expect, it, onTestFinished } from "vitest";

import { buildFeedStrike } from "../support/feedBuilders.js";
import { createApnsErrorHandler } from "../support/startMockApns.js";
import startMockEnvironment from "../support/startMockEnvironment.js";
import { createFcmErrorHandler } from "../support/startMockFcm.js";
import startMockHttpFeed from "../support/startMockHttpFeed.js";
import startServerInProcess from "../support/startServerInProcess.js";
import waitUntil from "../support/waitUntil.js";

// More than the outbox sends to one platform at a time.
const SATURATING_DEVICE_COUNT = 220;

async function startServer(options) {
  const feed = await startMockHttpFeed();
  const { env, gateways } = await startMockEnvironment(feed);
  const server = await startServerInProcess(env, options);

  async function ingestStrike() {
    feed.publishStrikes([buildFeedStrike({ timeMs: server.clock.now() })]);
    server.advanceMinutes(1);
    await server.waitForCoverage();
  }
  return { ...server, gateways, ingestStrike };
}

/** Leaves every request unanswered until the test ends. */
function suspendGateway(gateway) {
  const testEnd = new Promise((resolve) => onTestFinished(() => resolve()));
  gateway.setHandler((response) => testEnd.then(() => response.end()));
}

describe.each([
  {
    platform: "ios",
    otherPlatform: "android",
    component: "apns",
    createErrorHandler: createApnsErrorHandler,
  },
  {
    platform: "android",
    otherPlatform: "ios",
    component: "fcm",
    createErrorHandler: createFcmErrorHandler,
  },
])(
  "the $component gateway",
  ({ platform, otherPlatform, component, createErrorHandler }) => {
    const FAULTS = [
      ["answers 429", createErrorHandler(429), {}],
      ["answers 500", createErrorHandler(500), {}],
      ["hangs", () => {}, { pushTimeoutMs: 500 }],
    ];

    async function startServerWithFailedPush(handler, options) {
      const server = await startServer(options);
      const gateway = server.gateways[platform];
      gateway.setHandler(handler);
      await server.registerDevice({ platform });
      await server.ingestStrike();
      await server.flushAlerts();
      return { server, gateway };
    }

    it.each(FAULTS)(
      "is named by /health when it %s",
      async (_, handler, options) => {
        const { server } = await startServerWithFailedPush(handler, options);

        expect(await server.getFailingComponents()).toEqual([component]);
      },
    );

    it.each(FAULTS)(
      "receives the alert again after it %s",
      async (_, handler, options) => {
        const { server, gateway } = await startServerWithFailedPush(
          handler,
          options,
        );
        gateway.setHandler(gateway.acceptPush);

        const delivery = await waitUntil(async () => {
          server.advanceMinutes(1);
          await server.flushAlerts();
          return gateway.deliveries[0];
        });

        expect(delivery.kind).toBe("strike");
      },
    );

    it("receives no alert that expired during its outage", async () => {
      const { server, gateway } = await startServerWithFailedPush(
        createErrorHandler(503),
      );
      gateway.setHandler(gateway.acceptPush);

      server.advanceMinutes(15);
      await server.flushAlerts();

      expect(gateway.deliveries).toEqual([]);
    });

    it("does not delay the other platform while it hangs", async () => {
      const server = await startServer();
      suspendGateway(server.gateways[platform]);
      await Promise.all(
        Array.from({ length: SATURATING_DEVICE_COUNT }, () =>
          server.registerDevice({ platform }),
        ),
      );
      const otherDevice = await server.registerDevice({
        platform: otherPlatform,
      });

      await server.ingestStrike();

      const delivery = await waitUntil(
        () => server.gateways[otherPlatform].deliveries[0],
      );
      expect(delivery.token).toBe(otherDevice.pushToken);
    });
  },
);

describe("a token that the gateway reports as unregistered", () => {
  it.each([
    ["ios", createApnsErrorHandler(410, "Unregistered")],
    ["android", createFcmErrorHandler(404, "UNREGISTERED")],
  ])("gets no further push on %s", async (platform, handler) => {
    const server = await startServer();
    server.gateways[platform].setHandler(handler);
    await server.registerDevice({ platform });
    await server.ingestStrike();
    await server.flushAlerts();

    server.advanceMinutes(16);
    await server.ingestStrike();
    await server.flushAlerts();

    expect(server.gateways[platform].requests).toHaveLength(1);
  });
});
