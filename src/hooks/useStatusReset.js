import { useEffect } from "react";

import useIsForeground from "./useIsForeground";

/** Polling stops in the background, so its data is then no longer live. */
export default function useStatusReset(setDataStatus) {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) return () => setDataStatus("loading");
  }, [isForeground, setDataStatus]);
}
