import getReplayAccess from "./getReplayAccess";
import { TIER_LIMITS } from "./tiers";

const NOW_MS = Date.parse("2027-07-31T12:00:00Z");

it.each([
  ["free", null, { kind: "available" }],
  ["free", "2027-07-01T12:00:00Z", { kind: "available" }],
  [
    "free",
    "2027-07-01T12:00:01Z",
    { kind: "spent", nextFreeAt: "2027-07-31T12:00:01.000Z" },
  ],
  ["pro", "2027-07-31T11:00:00Z", { kind: "unlimited" }],
])(
  "for %s with lastFreeReplayAt %s returns %j",
  (tier, lastFreeReplayAt, expected) => {
    const { replayIntervalMs } = TIER_LIMITS[tier];

    expect(
      getReplayAccess({ replayIntervalMs, lastFreeReplayAt }, NOW_MS),
    ).toEqual(expected);
  },
);
