import { useEffect, useReducer } from "react";

import { SECOND_MS } from "~/lib/time/durations";
import { getServerNowMs } from "~/stores/clock";

import useIsForeground from "./useIsForeground";

/** Returns server time. The caller re-renders every `intervalMs`, unless null. */
export default function useServerNow(intervalMs = SECOND_MS) {
  const isForeground = useIsForeground();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    if (!isForeground || intervalMs === null) return;
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [isForeground, intervalMs]);

  return getServerNowMs();
}
