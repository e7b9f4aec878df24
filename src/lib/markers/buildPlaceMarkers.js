import Z_INDEXES from "~/lib/markers/zIndexes";

function buildUserDot({ id, lat, lon }) {
  return {
    key: `place:${id}`,
    lat,
    lon,
    symbol: "user-dot",
    zIndex: Z_INDEXES.userDot,
  };
}

function buildPin({ id, lat, lon, name }, isDark) {
  return {
    key: `place:${id}`,
    lat,
    lon,
    symbol: isDark ? "pin-dark" : "pin-light",
    zIndex: Z_INDEXES.pin,
    title: name,
  };
}

/**
 * Returns the user dot for My Location and a pin for each saved place.
 *
 * @returns {import("~/services/map/types").MapMarker[]}
 */
export default function buildPlaceMarkers({ places, isDark }) {
  return places.map((place) =>
    place.kind === "myLocation" ? buildUserDot(place) : buildPin(place, isDark),
  );
}
