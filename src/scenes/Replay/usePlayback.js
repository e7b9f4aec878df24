import { useEffect, useReducer } from "react";

import useIsForeground from "~/hooks/useIsForeground";
import { FRAME_INTERVAL_MS } from "~/lib/replay/frames";
import { createPlayback, reducePlayback } from "~/lib/replay/playback";
import { useServices } from "~/services/ServicesContext";

/** Reports measured intervals, so that slow frames do not slow the replay. */
function startFrameTimer(onFrame) {
  let previousFrameMs = performance.now();
  const timer = setInterval(() => {
    const frameMs = performance.now();
    onFrame(frameMs - previousFrameMs);
    previousFrameMs = frameMs;
  }, FRAME_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Plays `timeline` once `isLoaded` is true, and pauses in the background. */
export default function usePlayback(timeline, isLoaded) {
  const { system } = useServices();
  const isForeground = useIsForeground();
  const [{ status, positionMs, speed }, dispatch] = useReducer(
    reducePlayback,
    timeline.durationMs,
    createPlayback,
  );
  const isRunning = isLoaded && status === "playing";

  useEffect(() => {
    if (!isForeground) dispatch({ type: "pause" });
  }, [isForeground]);

  useEffect(() => {
    if (!isRunning) return;
    return startFrameTimer((elapsedMs) =>
      dispatch({ type: "advance", elapsedMs }),
    );
  }, [isRunning]);

  useEffect(() => {
    if (isRunning) return system.keepScreenAwake();
  }, [isRunning, system]);

  return {
    status,
    speed,
    timeMs: timeline.startMs + positionMs,
    progress: positionMs / timeline.durationMs,
    dispatch,
  };
}
