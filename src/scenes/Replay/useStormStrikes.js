import { useQuery } from "@tanstack/react-query";

import { getPlaceCircle } from "~/lib/places/circle";
import { fetchStormStrikes } from "~/network/history";

const NO_STRIKES = [];

function getLoadStatus({ data, isError }) {
  if (!data) return isError ? "failed" : "loading";
  return data.strikes.length > 0 ? "loaded" : "expired";
}

/** Loads the strikes of `storm` once, and releases them with the screen. */
export default function useStormStrikes(place, storm) {
  const circle = getPlaceCircle(place);
  const query = useQuery({
    queryKey: ["stormStrikes", circle.key, storm.start, storm.end],
    queryFn: ({ signal }) => fetchStormStrikes(circle, storm, signal),
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    loadStatus: getLoadStatus(query),
    strikes: query.data?.strikes ?? NO_STRIKES,
    isSampled: query.data?.totalCount > query.data?.strikes.length,
    reloadStrikes: () => query.refetch(),
  };
}
