import { useEffect } from "react";

import { SECOND_MS } from "~/lib/time/durations";
import startPolling from "~/lib/time/startPolling";
import { usePollingStore } from "~/stores/polling";

import useIsForeground from "./useIsForeground";

const LIVE_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Runs `poll` (see `startPolling`) while the app is in the foreground. Polling
 * restarts when `poll` changes and on `restartPoller(name)`; null stops it.
 */
export default function usePolling(name, poll, intervalMs = LIVE_INTERVAL_MS) {
  const isForeground = useIsForeground();
  const restartCount = usePollingStore((counters) => counters[name]);

  useEffect(() => {
    if (isForeground && poll) return startPolling(poll, intervalMs);
  }, [isForeground, poll, intervalMs, restartCount]);
}
