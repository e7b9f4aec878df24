import Z_INDEXES from "~/lib/markers/zIndexes";

/**
 * Returns the halo that is drawn under the closest or the selected strike.
 *
 * @returns {import("~/services/map/types").MapMarker}
 */
export default function buildHighlightMarker(strike, { isDark }) {
  return {
    key: `highlight:${strike.id}`,
    lat: strike.lat,
    lon: strike.lon,
    symbol: isDark ? "highlight-dark" : "highlight-light",
    zIndex: Z_INDEXES.highlight,
    strike,
  };
}
