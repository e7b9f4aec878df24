import { useEffect, useRef } from "react";
import { useMap, useMapEvent } from "react-leaflet";
import useLatestCallback from "use-latest-callback";

import getBboxRegion from "~/lib/viewport/getBboxRegion";
import { CAMERA_ANIMATION_MS } from "~/services/map/constants";

const TILE_SIZE_DP = 256;
const GESTURE_HANDLERS = [
  "dragging",
  "touchZoom",
  "doubleClickZoom",
  "scrollWheelZoom",
  "keyboard",
];

function getInnerRegion(map, { top, bottom }) {
  const size = map.getSize();
  const southWest = map.containerPointToLatLng([0, size.y - bottom]);
  const northEast = map.containerPointToLatLng([size.x, top]);
  return getBboxRegion([
    southWest.lng,
    southWest.lat,
    northEast.lng,
    northEast.lat,
  ]);
}

function fitRegion(map, region, { top, bottom, isAnimated }) {
  const { lat, lon, latDelta, lonDelta } = region;
  map.flyToBounds(
    [
      [lat - latDelta / 2, lon - lonDelta / 2],
      [lat + latDelta / 2, lon + lonDelta / 2],
    ],
    {
      paddingTopLeft: [0, top],
      paddingBottomRight: [0, bottom],
      animate: isAnimated,
      duration: CAMERA_ANIMATION_MS / 1000,
    },
  );
}

/** Moves the map and reports its region, with padding as on a Google map. */
export default function Camera({
  initialRegion,
  cameraTarget,
  isAnimated,
  isInteractive,
  size: { width, height },
  padding: { top, bottom },
  onRegionChange,
}) {
  const map = useMap();
  const pendingTargetRef = useRef(initialRegion);
  // How far the padding lowers the centre, or null before the first layout.
  const centerOffsetRef = useRef(null);
  // A map on a hidden screen has no size.
  const hasInnerArea = width > 0 && height > top + bottom;

  const handleMoveEnd = useLatestCallback(() => {
    if (!hasInnerArea) return;
    pendingTargetRef.current = null;
    onRegionChange?.(getInnerRegion(map, { top, bottom }));
  });
  useMapEvent("moveend", handleMoveEnd);

  const updateCamera = useLatestCallback(() => {
    const previousOffsetDp = centerOffsetRef.current;
    centerOffsetRef.current = (top - bottom) / 2;

    // Resizing ends a move of its own, whose region is not the final one.
    map.off("moveend", handleMoveEnd);
    map.invalidateSize();
    map.setMinZoom(Math.log2(height / TILE_SIZE_DP));
    map.on("moveend", handleMoveEnd);

    if (pendingTargetRef.current) {
      fitRegion(map, pendingTargetRef.current, {
        top,
        bottom,
        isAnimated: isAnimated && previousOffsetDp !== null,
      });
    } else {
      map.panBy([0, previousOffsetDp - centerOffsetRef.current], {
        animate: false,
      });
    }
  });

  useEffect(() => {
    if (cameraTarget) pendingTargetRef.current = cameraTarget;
  }, [cameraTarget]);

  useEffect(() => {
    if (hasInnerArea) updateCamera();
  }, [hasInnerArea, cameraTarget, width, height, top, bottom, updateCamera]);

  useEffect(() => {
    for (const name of GESTURE_HANDLERS) {
      if (isInteractive) map[name].enable();
      else map[name].disable();
    }
  }, [map, isInteractive]);

  return null;
}
