import { useEffect, useReducer } from "react";

import { SECOND_MS } from "~/lib/time/durations";
import { getServerNowMs } from "~/stores/clock";

import useIsForeground from "./useIsForeground";

/** Returns server time, and re-renders the caller every `intervalMs`. */
export default function useServerNow(intervalMs = SECOND_MS) {
  const isForeground = useIsForeground();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [isForeground, intervalMs]);

  return getServerNowMs();
}
