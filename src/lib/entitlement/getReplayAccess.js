/**
 * @typedef {(
 *   | {kind: "unlimited"}
 *   | {kind: "available"}
 *   | {kind: "spent", nextFreeAt: string}
 * )} ReplayAccess
 */

/** @returns {ReplayAccess} */
export default function getReplayAccess(
  { replayIntervalMs, lastFreeReplayAt },
  nowMs,
) {
  if (replayIntervalMs === 0) return { kind: "unlimited" };
  if (lastFreeReplayAt === null) return { kind: "available" };

  const nextFreeMs = Date.parse(lastFreeReplayAt) + replayIntervalMs;
  return nowMs < nextFreeMs
    ? { kind: "spent", nextFreeAt: new Date(nextFreeMs).toISOString() }
    : { kind: "available" };
}
