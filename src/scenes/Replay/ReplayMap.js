import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { t } from "~/i18n";
import buildPlaceMarkers from "~/lib/markers/buildPlaceMarkers";
import buildStrikeMarkers from "~/lib/markers/buildStrikeMarkers";
import { getPlaceCircle } from "~/lib/places/circle";
import { getFrameStrikes } from "~/lib/replay/frames";
import { useServices } from "~/services/ServicesContext";
import { useFiltersStore } from "~/stores/filters";
import { useTheme } from "~/theme";

// A count circle has its newest strike's colour, so it would hide the ageing.
const REPLAY_STYLES = { normal: "unclustered", dot: "dot" };

/** Draws the storm at `timeMs` with the live map's symbols, unfiltered. */
function ReplayMap({ place, strikes, timeMs, viewport }) {
  const { Map } = useServices();
  const { dark: isDark } = useTheme();
  const style = useFiltersStore((state) => REPLAY_STYLES[state.style]);
  const isMotionReduced = useReducedMotion();
  const { bbox, widthDp } = viewport;

  const markers = [
    ...buildPlaceMarkers({ places: [place], isDark }),
    ...buildStrikeMarkers({
      strikes: getFrameStrikes(strikes, timeMs),
      bbox,
      widthDp,
      style,
      nowMs: timeMs,
    }),
  ];

  return (
    <View testID="replay-map" style={StyleSheet.absoluteFill}>
      <Map
        accessibilityLabel={t("replay.mapLabel")}
        initialRegion={viewport.initialRegion}
        cameraTarget={viewport.cameraTarget}
        isAnimated={!isMotionReduced}
        padding={viewport.padding}
        markers={markers}
        circles={[getPlaceCircle(place)]}
        onRegionChange={viewport.handleRegionChange}
      />
    </View>
  );
}

// A scrub re-renders the scene far more often than `timeMs` changes here.
export default memo(ReplayMap);
