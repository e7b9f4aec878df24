import { useState } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import Caption from "~/components/Caption";
import { t } from "~/i18n";
import buildPlaceMarkers from "~/lib/markers/buildPlaceMarkers";
import { getRadiusKm } from "~/lib/units/radius";
import getRegionAround from "~/lib/viewport/getRegionAround";
import WORLD_REGION from "~/lib/viewport/worldRegion";
import { useServices } from "~/services/ServicesContext";
import { useMapStore } from "~/stores/map";
import { defineStyles, useTheme } from "~/theme";

// The zoom changes in steps, so that the circle visibly grows with the slider.
const SPAN_STEPS_KM = [25, 50, 115];
const MIN_SPAN_PER_RADIUS = 2.25;
const PREVIEW_ID = "preview";

/** Frames the first pin and each zoom step. Moving the pin keeps the user's zoom. */
function useCameraTarget(position, radiusKm) {
  const [camera, setCamera] = useState({ spanKm: null, region: null });
  const spanKm = SPAN_STEPS_KM.find(
    (stepKm) => stepKm >= MIN_SPAN_PER_RADIUS * radiusKm,
  );
  if (position && spanKm !== camera.spanKm) {
    setCamera({ spanKm, region: getRegionAround(position, spanKm) });
  }
  return camera.region;
}

function getHint(kind, position) {
  if (kind === "myLocation") return t("placeEditor.map.myLocation");
  return t(position ? "placeEditor.map.movePin" : "placeEditor.map.addPin");
}

/** Draws the alert circle around `position`, which may be null. */
export default function RadiusPreview({ kind, position, radius, onMove }) {
  const styles = useStyles();
  const { Map } = useServices();
  const { dark: isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const lastRegion = useMapStore((state) => state.lastRegion);
  const radiusKm = getRadiusKm(radius);
  const cameraTarget = useCameraTarget(position, radiusKm);
  const places = position ? [{ id: PREVIEW_ID, kind, ...position }] : [];

  return (
    <View style={styles.preview}>
      <View style={styles.frame}>
        <Map
          accessibilityLabel={t("placeEditor.map.label")}
          initialRegion={cameraTarget ?? lastRegion ?? WORLD_REGION}
          cameraTarget={cameraTarget}
          isAnimated={!isMotionReduced}
          markers={buildPlaceMarkers({ places, isDark })}
          circles={position ? [{ key: PREVIEW_ID, radiusKm, ...position }] : []}
          onPress={onMove}
          onLongPress={onMove}
        />
      </View>
      <Caption isCentered>{getHint(kind, position)}</Caption>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  preview: { gap: 6 },
  frame: {
    aspectRatio: 16 / 9,
    overflow: "hidden",
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
