import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { getRadiusKm } from "~/lib/units/radius";
import getRegionAround from "~/lib/viewport/getRegionAround";
import getViewportBbox from "~/lib/viewport/getViewportBbox";
import WORLD_REGION from "~/lib/viewport/worldRegion";
import { setLastRegion, useMapStore } from "~/stores/map";

const DEBOUNCE_MS = 200;
const MIN_PLACE_SPAN_KM = 90;
// A native map cannot tell which way round a wider region runs.
const MAX_PAN_LON_DELTA = 120;

// Fixed heights: measured ones would shift the map whenever a banner appears.
const CARD_HEIGHT_DP = 160;
const CONTROLS_HEIGHT_DP = 112;
const TALL_SHEET_HEIGHT_DP = 440;
const MIN_UNCOVERED_HEIGHT_DP = 110;

function getPlaceRegion(place) {
  return getRegionAround(
    place,
    Math.max(3 * getRadiusKm(place), MIN_PLACE_SPAN_KM),
  );
}

function getInitialRegion(place) {
  const { lastRegion } = useMapStore.getState();
  return lastRegion ?? (place ? getPlaceRegion(place) : WORLD_REGION);
}

function getPadding({ topInset, height, hasTallSheet }) {
  if (!hasTallSheet) {
    return { top: topInset + CARD_HEIGHT_DP, bottom: CONTROLS_HEIGHT_DP };
  }
  const maxBottom = height - topInset - MIN_UNCOVERED_HEIGHT_DP;
  return { top: topInset, bottom: Math.min(TALL_SHEET_HEIGHT_DP, maxBottom) };
}

/** Holds the camera, and the debounced `region` and `bbox` that it shows. */
export default function useViewport({ place, hasTallSheet }) {
  const { top: topInset } = useSafeAreaInsets();
  const [size, setSize] = useState(useSafeAreaFrame());
  const padding = useMemo(
    () => getPadding({ topInset, height: size.height, hasTallSheet }),
    [topInset, size.height, hasTallSheet],
  );

  const [initialRegion] = useState(() => getInitialRegion(place));
  const [cameraTarget, setCameraTarget] = useState(null);
  // A region has meaning only with the padding that it was reported under.
  const [view, setView] = useState({ region: initialRegion, padding });

  const storeView = useMemo(
    () =>
      debounce((reportedView) => {
        setView(reportedView);
        setLastRegion(reportedView.region);
      }, DEBOUNCE_MS),
    [],
  );
  useEffect(() => storeView.cancel, [storeView]);

  const bbox = useMemo(
    () => getViewportBbox(view.region, size, view.padding),
    [view, size],
  );

  /** Keeps the zoom: a flat region is fitted by its width alone. */
  function panTo({ lat, lon }) {
    const lonDelta = Math.min(view.region.lonDelta, MAX_PAN_LON_DELTA);
    setCameraTarget({ lat, lon, lonDelta, latDelta: lonDelta / 100 });
  }

  return {
    initialRegion,
    cameraTarget,
    padding,
    region: view.region,
    bbox,
    widthDp: size.width,
    panTo,
    frameRegion: (region) => setCameraTarget({ ...region }),
    framePlace: (targetPlace) => setCameraTarget(getPlaceRegion(targetPlace)),
    handleLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
    handleRegionChange: (region) => storeView({ region, padding }),
  };
}
