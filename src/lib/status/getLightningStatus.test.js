import { buildFeed, buildProximity, getIsoTime, NOW_MS } from "~test/builders";

import getLightningStatus from "./getLightningStatus";

const ACTIVE = { lastStrikeAt: getIsoTime(-10), quietAt: getIsoTime(20) };

it.each([
  ["quiet", {}, "live"],
  ["offline", {}, "offline"],
  ["delayed", {}, "delayed"],
  ["loading", {}, "loading"],
  ["uncovered", { isCovered: false }, "live"],
  ["delayed", { feed: buildFeed({ coveredSince: getIsoTime(-0.5) }) }, "live"],
  ["countdown", ACTIVE, "live"],
  ["waiting", ACTIVE, "offline"],
  ["waiting", ACTIVE, "delayed"],
  ["partlyCovered", { ...ACTIVE, isCovered: false }, "live"],
  ["confirming", { ...ACTIVE, quietAt: getIsoTime(0) }, "live"],
])("is %s for %j on %s data", (expectedKind, overrides, dataStatus) => {
  const status = getLightningStatus(
    buildProximity(overrides),
    dataStatus,
    NOW_MS,
  );

  expect(status.kind).toBe(expectedKind);
});

it("is loading when live data lacks this circle", () => {
  expect(getLightningStatus(undefined, "live", NOW_MS).kind).toBe("loading");
});

it("starts a quiet period at the last strike", () => {
  const lastStrikeAt = getIsoTime(-45);

  const status = getLightningStatus(
    buildProximity({ lastStrikeAt }),
    "live",
    NOW_MS,
  );

  expect(status.sinceMs).toBe(Date.parse(lastStrikeAt));
});
