const SPEEDS = [60, 180, 600];

/**
 * @typedef {object} Playback
 * @property {"playing" | "suspended" | "paused" | "finished"} status
 *   "suspended" lasts while the scrubber of a playing replay is held.
 * @property {number} positionMs Storm time since the start of the timeline.
 * @property {number} durationMs
 * @property {number} speed Storm time per unit of real time.
 */

/** @returns {Playback} */
export function createPlayback(durationMs) {
  return { status: "playing", positionMs: 0, durationMs, speed: SPEEDS[0] };
}

function setPosition(playback, positionMs, status) {
  return positionMs < playback.durationMs
    ? { ...playback, positionMs, status }
    : { ...playback, positionMs: playback.durationMs, status: "finished" };
}

/** @param {Playback} playback */
export function reducePlayback(playback, action) {
  const { status, positionMs, durationMs, speed } = playback;

  switch (action.type) {
    case "play":
      return setPosition(
        playback,
        status === "finished" ? 0 : positionMs,
        "playing",
      );
    case "pause":
      return setPosition(playback, positionMs, "paused");
    case "advance":
      return status === "playing"
        ? setPosition(playback, positionMs + action.elapsedMs * speed, status)
        : playback;
    case "startScrub":
      return status === "playing"
        ? { ...playback, status: "suspended" }
        : playback;
    case "seek":
      // A screen reader seeks without a scrub, and then reads the paused time.
      return status === "suspended"
        ? { ...playback, positionMs: action.progress * durationMs }
        : setPosition(playback, action.progress * durationMs, "paused");
    case "endScrub":
      return status === "suspended"
        ? setPosition(playback, positionMs, "playing")
        : playback;
    case "cycleSpeed":
      return {
        ...playback,
        speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length],
      };
    default:
      throw new Error(`Unknown playback action.type: ${action.type}`);
  }
}
