import { describe, expect, it } from "vitest";

import {
  buildFeedContext,
  buildFeedStrike,
  getStoredStrikes,
  NOW_MS,
} from "../../test/support/feedBuilders.js";
import { formatUalf } from "../../test/support/formatFeed.js";
import { MINUTE_MS } from "../time/durations.js";
import createStreamIngester from "./createStreamIngester.js";

function getTimeMs(minute) {
  return NOW_MS + minute * MINUTE_MS;
}

function buildRecord(minute) {
  return formatUalf([buildFeedStrike({ timeMs: getTimeMs(minute) })]);
}

/** Opens a connection at minute 0. */
function setUpIngester(configOverrides) {
  const context = buildFeedContext({ format: "ualf" }, configOverrides);
  const ingester = createStreamIngester(context);
  return {
    ingestTarget: context.ingestTarget,
    receiveLines(minute, lines) {
      context.clock.now.mockReturnValue(getTimeMs(minute));
      return ingester.ingestLines(lines);
    },
    getCoveredMinutes() {
      return context.ingestTarget.addCoverage.mock.calls.map((interval) =>
        interval.map((timeMs) => (timeMs - NOW_MS) / MINUTE_MS),
      );
    },
  };
}

describe("createStreamIngester", () => {
  it("covers from the connection to the last record, less the latency", async () => {
    const stream = setUpIngester({ latencyMs: MINUTE_MS });

    await stream.receiveLines(5, [buildRecord(5)]);

    expect(stream.getCoveredMinutes()).toEqual([[0, 4]]);
  });

  it("covers no time before the connection", async () => {
    const stream = setUpIngester({ latencyMs: 5 * MINUTE_MS });

    await stream.receiveLines(1, [buildRecord(1)]);

    expect(stream.getCoveredMinutes()).toEqual([[0, 0]]);
  });

  it("covers only up to the record's time while the stream lags", async () => {
    const stream = setUpIngester();

    await stream.receiveLines(20, [buildRecord(8)]);

    expect(stream.getCoveredMinutes()).toEqual([[0, 8]]);
  });

  it.each(["", "\r", "KEEP ALIVE", "9\tKEEP\tALIVE\r", "# heartbeat"])(
    "extends coverage on the keep-alive line %j",
    async (line) => {
      const stream = setUpIngester();

      await stream.receiveLines(5, [line]);

      expect(stream.getCoveredMinutes()).toEqual([[0, 5]]);
    },
  );

  it("adds no coverage for a line of other text", async () => {
    const stream = setUpIngester();

    await stream.receiveLines(5, ["ERROR subscription expired"]);

    expect(stream.getCoveredMinutes()).toEqual([]);
  });

  it("adds no coverage for keep-alive lines after a rejected record", async () => {
    const stream = setUpIngester();
    await stream.receiveLines(1, ["0 2025 06"]);

    await stream.receiveLines(2, ["KEEP ALIVE"]);

    expect(stream.getCoveredMinutes()).toEqual([]);
  });

  it("opens a new interval at the first valid record after a rejected one", async () => {
    const stream = setUpIngester();
    await stream.receiveLines(1, ["0 2025 06"]);
    await stream.receiveLines(10, [buildRecord(10)]);

    await stream.receiveLines(11, ["KEEP ALIVE"]);

    expect(stream.getCoveredMinutes().at(-1)).toEqual([10, 11]);
  });

  it("stores the records around a rejected one", async () => {
    const stream = setUpIngester();

    await stream.receiveLines(2, [buildRecord(1), "0 2025 06", buildRecord(2)]);

    expect(getStoredStrikes(stream)).toHaveLength(2);
  });

  it("adds no coverage for a strike that the store rejects", async () => {
    const stream = setUpIngester();
    stream.ingestTarget.storeStrikes.mockResolvedValue({
      storedCount: 0,
      rejectedCount: 1,
    });

    await stream.receiveLines(5, [buildRecord(65)]);

    expect(stream.getCoveredMinutes()).toEqual([]);
  });
});
