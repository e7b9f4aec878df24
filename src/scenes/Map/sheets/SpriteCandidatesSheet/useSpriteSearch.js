import { useQuery } from "@tanstack/react-query";

import useIsForeground from "~/hooks/useIsForeground";
import { CANDIDATE_WINDOW_MIN } from "~/lib/sprites/constants";
import findSpriteCandidates from "~/lib/sprites/findSpriteCandidates";
import getSearchBbox from "~/lib/sprites/getSearchBbox";
import getSearchStatus from "~/lib/sprites/getSearchStatus";
import { fetchStrikes } from "~/network/strikes";
import { getServerNowMs } from "~/stores/clock";
import { useDataSourcesStore } from "~/stores/dataSources";

async function fetchCandidates(observer, signal) {
  const searchBbox = getSearchBbox(observer);
  const { strikes, feed } = await fetchStrikes({
    bbox: searchBbox,
    sinceMin: CANDIDATE_WINDOW_MIN,
    cursor: null,
    signal,
  });
  return {
    candidates: findSpriteCandidates(strikes, observer),
    searchBbox,
    feed,
    responseTimeMs: getServerNowMs(),
  };
}

function getStatus({ data, isError }, coverageBbox) {
  if (isError) return "offline";
  if (!data) return "loading";
  return getSearchStatus({ ...data, coverageBbox });
}

/**
 * Searches around an observer once it has coordinates, and again on each return
 * to the foreground.
 */
export default function useSpriteSearch({ lat, lon }) {
  const coverageBbox = useDataSourcesStore((state) => state.feed?.coverageBbox);
  const isForeground = useIsForeground();
  const query = useQuery({
    queryKey: ["spriteCandidates", lat, lon],
    queryFn: ({ signal }) => fetchCandidates({ lat, lon }, signal),
    enabled: lat !== null && isForeground,
    // An earlier search must not pass for a current one when the sheet reopens.
    gcTime: 0,
  });

  return {
    status: getStatus(query, coverageBbox),
    result: query.data,
    isFetching: query.isFetching,
    refreshResult: () => query.refetch(),
  };
}
