import { describe, expect, it } from "vitest";

import getDestination from "../../src/geo/getDestination.js";
import { buildFeedStrike } from "../support/feedBuilders.js";
import startMockEnvironment from "../support/startMockEnvironment.js";
import { createFcmErrorHandler } from "../support/startMockFcm.js";
import startMockHttpFeed from "../support/startMockHttpFeed.js";
import startServerProcess from "../support/startServerProcess.js";
import waitUntil from "../support/waitUntil.js";

/** Builds 20 strikes from 8 to 27 km north-east of the default place. */
function buildStorm() {
  return Array.from({ length: 20 }, (_, index) =>
    buildFeedStrike({
      ...getDestination(buildFeedStrike(), 8 + index, 45),
      timeMs: Date.now() - (index + 1) * 1000,
    }),
  );
}

async function waitForRepeatedPolls(feed) {
  const requestCount = feed.requests.length;
  await waitUntil(() => feed.requests.length > requestCount + 5);
}

describe("the production server", () => {
  it.each(["ualf", "wfs"])(
    "turns a storm in a %s feed into one alert on each platform",
    async (format) => {
      const feed = await startMockHttpFeed({ format });
      const { env, gateways } = await startMockEnvironment(feed);
      const server = await startServerProcess(env);
      const iosDevice = await server.registerDevice({ platform: "ios" });
      const androidDevice = await server.registerDevice({
        platform: "android",
      });

      feed.publishStrikes(buildStorm());
      await waitUntil(
        () => gateways.ios.deliveries[0] && gateways.android.deliveries[0],
      );
      await waitForRepeatedPolls(feed);

      const { totalCount } = await server.getJson(
        "/strikes?bbox=-83,27,-82,29&sinceMin=60",
      );
      expect(totalCount).toBe(20);
      expect(gateways.ios.deliveries).toMatchObject([
        { token: iosDevice.pushToken, kind: "strike" },
      ]);
      expect(gateways.android.deliveries).toMatchObject([
        { token: androidDevice.pushToken, kind: "strike" },
      ]);
    },
  );

  it("logs feed and push failures without credentials, tokens or coordinates", async () => {
    const feed = await startMockHttpFeed();
    const { env, gateways } = await startMockEnvironment(feed, {
      FEED_URL: `${feed.url}&key=feed-secret`,
      FEED_AUTHORIZATION: "Bearer feed-secret",
    });
    gateways.android.setHandler(createFcmErrorHandler(500));
    const server = await startServerProcess(env);
    const { pushToken } = await server.registerDevice();
    const getLog = () => server.logLines.join("\n");

    feed.publishStrikes(buildStorm());
    await waitUntil(() => getLog().includes("Push failed"));
    feed.setHandler((response, { url }) =>
      response.end(`${url} is unavailable\n`),
    );
    await waitUntil(() => getLog().includes("Feed failed"));

    expect(getLog()).not.toMatch(
      new RegExp(`feed-secret|access-token|${pushToken}|-82\\.`),
    );
  });
});
