import layOutDotStyle from "~/lib/markers/layOutDotStyle";
import layOutNormalStyle from "~/lib/markers/layOutNormalStyle";
import projectStrikes from "~/lib/markers/projectStrikes";
import Z_INDEXES from "~/lib/markers/zIndexes";
import { AGE_BANDS } from "~/lib/symbols/ageBands";
import { STRONG_STRIKE_MIN_KA } from "~/lib/symbols/constants";
import getAgeBand from "~/lib/symbols/getAgeBand";
import getCountSymbol from "~/lib/symbols/getCountSymbol";
import getStrikeSymbol from "~/lib/symbols/getStrikeSymbol";
import getLonSpanDeg from "~/lib/viewport/getLonSpanDeg";

const COUNT_ZOOM_FACTOR = 3;

const STYLES = {
  normal: { layOut: layOutNormalStyle, maxMarkerCount: 400 },
  dot: { layOut: layOutDotStyle, maxMarkerCount: 1000 },
  // The Normal symbols without count circles, which would hide a replay's ages.
  unclustered: { layOut: layOutDotStyle, maxMarkerCount: 400 },
};

/** Newer age bands draw on top, and strong strikes on top of their band. */
function getStrikeZIndex(strike, nowMs) {
  const olderBandCount = AGE_BANDS.length - 1 - getAgeBand(strike, nowMs).index;
  const isStrong = strike.peakCurrentKA >= STRONG_STRIKE_MIN_KA;
  return Z_INDEXES.strike + 2 * olderBandCount + (isStrong ? 1 : 0);
}

function buildSingleMarker(strike, zIndex, symbolOptions) {
  return {
    // Android applies zIndex only when it creates a marker.
    key: `strike:${strike.id}:${zIndex}`,
    lat: strike.lat,
    lon: strike.lon,
    symbol: getStrikeSymbol(strike, symbolOptions),
    zIndex,
    strike,
  };
}

function getZoomRegion({ lat, lon }, [west, , east]) {
  const lonDelta = getLonSpanDeg(west, east) / COUNT_ZOOM_FACTOR;
  const latDelta = lonDelta * Math.cos((lat * Math.PI) / 180);
  return { lat, lon, latDelta, lonDelta };
}

function buildCountMarker(cluster, bbox, symbolOptions) {
  const { id, lat, lon, count } = cluster;
  return {
    key: `count:${id}`,
    lat,
    lon,
    symbol: getCountSymbol(cluster, symbolOptions),
    zIndex: Z_INDEXES.count,
    count,
    zoomRegion: getZoomRegion(cluster, bbox),
  };
}

/**
 * Returns the markers for the strikes inside `bbox`. Each has either `strike`,
 * or `count` and `zoomRegion`. They are sorted by key, because the native map
 * removes and re-inserts markers whose order changes.
 *
 * @param {object} options
 * @param {object[]} options.strikes Already filtered, in any order.
 * @param {import("~/lib/viewport/types").Bbox} options.bbox The whole map view.
 * @param {number} options.widthDp The width of `bbox` on screen.
 * @param {"normal" | "dot" | "unclustered"} options.style
 * @param {number} options.nowMs Server time.
 * @param {boolean} [options.isStale] Draws every symbol grey.
 * @param {string[]} [options.pinnedIds] The ids of the closest and the selected
 *   strike, which are always drawn singly and on top.
 * @returns {import("~/services/map/types").MapMarker[]}
 */
export default function buildStrikeMarkers({
  strikes,
  bbox,
  widthDp,
  style,
  nowMs,
  isStale = false,
  pinnedIds = [],
}) {
  const points = projectStrikes(strikes, bbox);
  const pinnedPoints = points.filter(({ strike }) =>
    pinnedIds.includes(strike.id),
  );
  const otherPoints = points.filter((point) => !pinnedPoints.includes(point));

  const { layOut, maxMarkerCount } = STYLES[style];
  const { clusters, singlePoints } = layOut(otherPoints, {
    view: { bbox, widthDp },
    maxCount: maxMarkerCount - pinnedPoints.length,
    nowMs,
  });

  const symbolOptions = { style, nowMs, isStale };
  return [
    ...clusters.map((cluster) =>
      buildCountMarker(cluster, bbox, symbolOptions),
    ),
    ...singlePoints.map(({ strike }) =>
      buildSingleMarker(strike, getStrikeZIndex(strike, nowMs), symbolOptions),
    ),
    ...pinnedPoints.map(({ strike }) =>
      buildSingleMarker(strike, Z_INDEXES.pinnedStrike, symbolOptions),
    ),
  ].sort((a, b) => (a.key < b.key ? -1 : 1));
}
