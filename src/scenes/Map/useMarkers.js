import { useMemo } from "react";

import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import buildHighlightMarker from "~/lib/markers/buildHighlightMarker";
import buildPlaceMarkers from "~/lib/markers/buildPlaceMarkers";
import buildStrikeMarkers from "~/lib/markers/buildStrikeMarkers";
import { useFiltersStore } from "~/stores/filters";
import { useStrikesStore } from "~/stores/strikes";
import { useTheme } from "~/theme";

import useStrikesTimeMs from "./useStrikesTimeMs";

function includeStrike(strikes, strike) {
  const isIncluded = strikes.some(({ id }) => id === strike.id);
  return isIncluded ? strikes : [...strikes, strike];
}

export default function useMarkers({
  strikes,
  closestStrike,
  selectedStrike,
  viewport: { bbox, widthDp },
}) {
  const { dark: isDark } = useTheme();
  const places = useLocatedPlaces();
  const style = useFiltersStore((state) => state.style);
  const isStale = useStrikesStore((state) => state.dataStatus !== "live");
  const nowMs = useStrikesTimeMs();

  return useMemo(() => {
    // These come from other requests, so the last poll may not hold them.
    const pinnedStrikes = [selectedStrike, closestStrike].filter(Boolean);
    const strikeMarkers = buildStrikeMarkers({
      strikes: pinnedStrikes.reduce(includeStrike, strikes),
      pinnedIds: pinnedStrikes.map(({ id }) => id),
      bbox,
      widthDp,
      style,
      nowMs,
      isStale,
    });
    const highlightMarkers = pinnedStrikes
      .slice(0, 1)
      .map((strike) => buildHighlightMarker(strike, { isDark }));

    return [
      ...buildPlaceMarkers({ places, isDark }),
      ...strikeMarkers,
      ...highlightMarkers,
    ];
  }, [
    strikes,
    closestStrike,
    selectedStrike,
    places,
    bbox,
    widthDp,
    style,
    nowMs,
    isStale,
    isDark,
  ]);
}
