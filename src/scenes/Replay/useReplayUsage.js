import { useEffect } from "react";
import useLatestCallback from "use-latest-callback";

import useTierLimits from "~/hooks/useTierLimits";
import getReplayAccess from "~/lib/entitlement/getReplayAccess";
import { getServerNowMs } from "~/stores/clock";
import trackEvent from "~/stores/trackEvent";
import { spendFreeReplay, useUsageStore } from "~/stores/usage";

/** Counts the replay, and spends the free one, once `isLoaded` is true. */
export default function useReplayUsage(isLoaded) {
  const { replayIntervalMs } = useTierLimits();
  const lastFreeReplayAt = useUsageStore((state) => state.lastFreeReplayAt);
  const access = getReplayAccess(
    { replayIntervalMs, lastFreeReplayAt },
    getServerNowMs(),
  );
  const hasFreeReplay = access.kind === "available";

  const recordReplay = useLatestCallback(() => {
    trackEvent("replayStarted");
    // Navigating back to a spent replay must not postpone the next free one.
    if (hasFreeReplay) spendFreeReplay(getServerNowMs());
  });

  useEffect(() => {
    if (isLoaded) recordReplay();
  }, [isLoaded, recordReplay]);

  return { hasFreeReplay };
}
