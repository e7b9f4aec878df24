import { useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import getBboxRegion from "~/lib/viewport/getBboxRegion";
import { CAMERA_ANIMATION_MS } from "~/services/map/constants";
import {
  fromNativeRegion,
  toNativeRegion,
} from "~/services/map/nativeGeometry";

// iOS discards a move of 0 ms while the camera is moving.
const INTERRUPTING_MOVE_MS = 1;

/** Resolves to null when the native view is detached. */
async function readVisibleRegion(map) {
  try {
    const { southWest, northEast } = await map.getMapBoundaries();
    return getBboxRegion([
      southWest.longitude,
      southWest.latitude,
      northEast.longitude,
      northEast.latitude,
    ]);
  } catch {
    return null;
  }
}

/** Returns the MapView props that move the camera and report its region. */
export default function useCamera({
  initialRegion,
  cameraTarget,
  isAnimated,
  padding: { top, bottom },
  onRegionChange,
}) {
  const mapRef = useRef(null);
  const [firstRegion] = useState(cameraTarget ?? initialRegion);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const isMovingRef = useRef(false);
  const hasMovedRef = useRef(false);
  const hasReportedRef = useRef(false);
  // The region that the camera has yet to reach. The first region is fitted a
  // second time, because Android applies initialRegion before the padding.
  const pendingTargetRef = useRef(firstRegion);
  // Android discards a move until both events have fired.
  const canMove = isReady && hasLayout;

  const reportRegion = useLatestCallback((region) => {
    // A view without a size has an empty region.
    if (region.latDelta === 0 || region.lonDelta === 0) return;
    hasReportedRef.current = true;
    onRegionChange?.(region);
  });

  const moveCamera = useLatestCallback((region) => {
    const instantMs = isMovingRef.current ? INTERRUPTING_MOVE_MS : 0;
    mapRef.current.animateToRegion(
      toNativeRegion(region),
      isAnimated && hasMovedRef.current ? CAMERA_ANIMATION_MS : instantMs,
    );
    hasMovedRef.current = true;
  });

  useEffect(() => {
    if (cameraTarget) pendingTargetRef.current = cameraTarget;
  }, [cameraTarget]);

  // Also repeats an animation that a padding change has cancelled on Android.
  useEffect(() => {
    if (canMove && pendingTargetRef.current)
      moveCamera(pendingTargetRef.current);
  }, [canMove, cameraTarget, top, bottom, moveCamera]);

  // A padding change need not move the camera, and then no event reports it.
  useEffect(() => {
    if (pendingTargetRef.current) return;
    readVisibleRegion(mapRef.current).then((region) => {
      if (region) reportRegion(region);
    });
  }, [top, bottom, reportRegion]);

  // Android fires this again whenever the map's screen is re-attached.
  function handleMapReady() {
    setIsReady(true);
    if (!hasReportedRef.current) reportRegion(pendingTargetRef.current);
  }

  function handleRegionChangeStart(_nativeRegion, { isGesture }) {
    isMovingRef.current = true;
    if (isGesture && hasMovedRef.current) pendingTargetRef.current = null;
  }

  function handleRegionChangeComplete(nativeRegion) {
    isMovingRef.current = false;
    if (hasMovedRef.current) pendingTargetRef.current = null;
    reportRegion(fromNativeRegion(nativeRegion));
  }

  return {
    ref: mapRef,
    initialRegion: toNativeRegion(firstRegion),
    mapPadding: { top, right: 0, bottom, left: 0 },
    onMapReady: handleMapReady,
    onLayout: () => setHasLayout(true),
    onRegionChangeStart: handleRegionChangeStart,
    onRegionChangeComplete: handleRegionChangeComplete,
  };
}
