import { useEffect } from "react";

import useIsForeground from "~/hooks/useIsForeground";
import { MINUTE_MS } from "~/lib/time/durations";
import { grantRefreshes } from "~/stores/usage";

const SESSION_TIMEOUT_MS = 30 * MINUTE_MS;

/** Restores the free map refreshes after 30 minutes in the background. */
export default function useRefreshReset() {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) return;
    const backgroundedAtMs = Date.now();
    return () => {
      if (Date.now() - backgroundedAtMs >= SESSION_TIMEOUT_MS) grantRefreshes();
    };
  }, [isForeground]);
}
