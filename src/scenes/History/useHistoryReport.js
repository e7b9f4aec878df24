import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import useIsForeground from "~/hooks/useIsForeground";
import useServerNow from "~/hooks/useServerNow";
import getRegionalSettings from "~/i18n/getRegionalSettings";
import buildHistoryReport from "~/lib/history/buildHistoryReport";
import { getPlaceCircle } from "~/lib/places/circle";
import { SECOND_MS } from "~/lib/time/durations";
import { fetchHistory } from "~/network/history";
import { getServerNowMs } from "~/stores/clock";

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Queries the history of `place` whenever the tab becomes visible, and keeps it
 * current until it is hidden. `report` is null while there is nothing to show.
 */
export default function useHistoryReport(place) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const nowMs = useServerNow(isFocused ? REFRESH_INTERVAL_MS : null);
  const circle = getPlaceCircle(place);
  const { timeZone } = getRegionalSettings();

  const { data, isError, refetch } = useQuery({
    queryKey: ["history", circle.key, timeZone],
    queryFn: async ({ signal }) => ({
      ...(await fetchHistory(circle, timeZone, signal)),
      receivedAtMs: getServerNowMs(),
    }),
    enabled: isFocused && isForeground,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const report = data
    ? buildHistoryReport(data, { hasRefreshFailed: isError, nowMs })
    : null;
  return { report, hasFailed: isError, nowMs, refreshReport: () => refetch() };
}
