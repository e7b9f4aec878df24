import { useCallback, useState } from "react";
import { useMap, useMapEvent } from "react-leaflet";

const getView = (map) => ({ bounds: map.getBounds(), zoom: map.getZoom() });

/**
 * Returns the bounds and zoom after the last move, and `unwrapLon`, which
 * shifts a longitude to the copy of the world in view. Leaflet draws a layer
 * only at the longitude that it is given.
 */
export default function useMapView() {
  const map = useMap();
  const [{ bounds, zoom }, setView] = useState(() => getView(map));
  const handleMoveEnd = useCallback(() => setView(getView(map)), [map]);
  useMapEvent("moveend", handleMoveEnd);

  const centerLon = bounds.getCenter().lng;
  const unwrapLon = (lon) => lon + 360 * Math.round((centerLon - lon) / 360);
  return { bounds, zoom, unwrapLon };
}
