import { useMemo } from "react";

import { isInTimeWindow, matchesFilters } from "~/lib/strikes/filters";
import containsBbox from "~/lib/viewport/containsBbox";
import containsPoint from "~/lib/viewport/containsPoint";
import intersectsBbox from "~/lib/viewport/intersectsBbox";
import { useDataSourcesStore } from "~/stores/dataSources";
import { useFiltersStore } from "~/stores/filters";
import { useStrikesStore } from "~/stores/strikes";

import useStrikesTimeMs from "./useStrikesTimeMs";

function getViewStatus({ bbox, dataStatus, query, coverageBbox }) {
  if (dataStatus !== "live") return dataStatus;
  if (!coverageBbox || !containsBbox(query.bbox, bbox)) return "loading";
  if (containsBbox(coverageBbox, bbox)) return "live";
  return intersectsBbox(coverageBbox, bbox) ? "partlyCovered" : "uncovered";
}

/**
 * Returns `all` loaded strikes in `bbox` and those `matching` the filters. The
 * lists are complete only while `status` is "live" and `sampledCount` is null.
 */
export default function useStrikesInView(bbox) {
  const { strikes, query, dataStatus, isSampled, totalCount } =
    useStrikesStore();
  const coverageBbox = useDataSourcesStore((state) => state.feed?.coverageBbox);
  const filters = useFiltersStore();
  const nowMs = useStrikesTimeMs();

  const all = useMemo(
    () =>
      strikes.filter(
        (strike) =>
          containsPoint(bbox, strike) &&
          isInTimeWindow(strike, filters.windowMin, nowMs),
      ),
    [strikes, bbox, filters.windowMin, nowMs],
  );
  const matching = useMemo(
    () => all.filter((strike) => matchesFilters(strike, filters, nowMs)),
    [all, filters, nowMs],
  );

  return {
    all,
    matching,
    status: getViewStatus({ bbox, dataStatus, query, coverageBbox }),
    sampledCount: isSampled ? totalCount : null,
  };
}
