import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import { FRAME_INTERVAL_MS } from "~/lib/replay/frames";

// Shorter than a frame, so that timer jitter delays no frame of the playback.
const THROTTLE_MS = 0.8 * FRAME_INTERVAL_MS;

/** Throttles `timeMs`, which changes at the display's rate during a scrub. */
export default function useFrameTime(timeMs) {
  const [frameTimeMs, setFrameTimeMs] = useState(timeMs);
  const requestFrame = useMemo(
    () =>
      debounce(setFrameTimeMs, THROTTLE_MS, {
        leading: true,
        maxWait: THROTTLE_MS,
      }),
    [],
  );

  useEffect(() => {
    requestFrame(timeMs);
  }, [requestFrame, timeMs]);
  useEffect(() => requestFrame.cancel, [requestFrame]);

  return frameTimeMs;
}
