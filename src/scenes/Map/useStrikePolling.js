import { useCallback, useMemo, useState } from "react";

import usePolling from "~/hooks/usePolling";
import useStatusReset from "~/hooks/useStatusReset";
import useTierLimits from "~/hooks/useTierLimits";
import getQueryBbox from "~/lib/strikes/getQueryBbox";
import getSpanKm from "~/lib/viewport/getSpanKm";
import { useServices } from "~/services/ServicesContext";
import { useFiltersStore } from "~/stores/filters";
import { setStrikesStatus, useStrikesStore } from "~/stores/strikes";
import { spendRefresh, useUsageStore } from "~/stores/usage";

import pollStrikes from "./pollStrikes";

function useStrikeQuery(viewBbox) {
  const sinceMin = useFiltersStore((state) => state.windowMin);
  const [bboxes, setBboxes] = useState({ view: null, query: null });
  if (bboxes.view !== viewBbox) {
    setBboxes({ view: viewBbox, query: getQueryBbox(viewBbox, bboxes.query) });
  }
  return useMemo(
    () => ({ bbox: bboxes.query, sinceMin }),
    [bboxes.query, sinceMin],
  );
}

function hasNoRefreshes({ sessionRefreshesLeft }) {
  return sessionRefreshesLeft === 0;
}

/** Polls the strikes in view, within the limits of the user's tier. */
export default function useStrikePolling({ region, bbox }) {
  const { ads } = useServices();
  const { hasAds, maxLiveSpanKm } = useTierLimits();
  const query = useStrikeQuery(bbox);
  const isMetered = hasAds && ads.isAvailable;
  const isSnapshot = getSpanKm(region) > maxLiveSpanKm;

  const poll = useCallback(
    async ({ signal, isTimed }) => {
      const { dataStatus } = useStrikesStore.getState();
      const isRetry = dataStatus === "offline" || dataStatus === "delayed";
      const isSnapshotTaken = isSnapshot && isTimed && !isRetry;
      const isExhausted = isMetered && hasNoRefreshes(useUsageStore.getState());
      if (isSnapshotTaken || isExhausted) {
        setStrikesStatus("paused");
        return true;
      }

      const isLive = await pollStrikes(query, signal);
      if (isLive && isTimed && isMetered) spendRefresh();
      return isLive;
    },
    [query, isSnapshot, isMetered],
  );
  usePolling("strikes", poll);
  useStatusReset(setStrikesStatus);

  const isExhausted = useUsageStore(hasNoRefreshes) && isMetered;
  const hasStopped = useStrikesStore((state) => state.dataStatus === "paused");
  return { isSnapshot, isPaused: isExhausted && hasStopped };
}
