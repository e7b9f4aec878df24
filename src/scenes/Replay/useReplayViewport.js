import { useMemo, useState } from "react";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { getRadiusKm } from "~/lib/units/radius";
import getRegionAround from "~/lib/viewport/getRegionAround";
import getViewportBbox from "~/lib/viewport/getViewportBbox";

const SPAN_PER_RADIUS = 2.3;
// Used until the header and the controls have been measured.
const ESTIMATED_PADDING = { top: 72, bottom: 212 };

/** Holds a camera that frames the circle of `place` between the two overlays. */
export default function useReplayViewport(place) {
  const size = useSafeAreaFrame();
  const [top, setTop] = useState(ESTIMATED_PADDING.top);
  const [bottom, setBottom] = useState(ESTIMATED_PADDING.bottom);
  const [initialRegion] = useState(() =>
    getRegionAround(place, SPAN_PER_RADIUS * getRadiusKm(place)),
  );
  const [region, setRegion] = useState(initialRegion);
  const [cameraTarget, setCameraTarget] = useState(null);

  return useMemo(
    () => ({
      initialRegion,
      cameraTarget,
      padding: { top, bottom },
      bbox: getViewportBbox(region, size, { top, bottom }),
      widthDp: size.width,
      resetCamera: () => setCameraTarget({ ...initialRegion }),
      handleRegionChange: setRegion,
      handleTopLayout: ({ nativeEvent }) => setTop(nativeEvent.layout.height),
      handleBottomLayout: ({ nativeEvent }) =>
        setBottom(nativeEvent.layout.height),
    }),
    [initialRegion, cameraTarget, region, size, top, bottom],
  );
}
