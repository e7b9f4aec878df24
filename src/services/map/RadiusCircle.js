import { memo } from "react";
import { PixelRatio, Platform } from "react-native";
import { Circle } from "react-native-maps";

import { CIRCLE_STROKE_WIDTH_DP } from "~/services/map/constants";
import { toNativePoint } from "~/services/map/nativeGeometry";
import { useTheme } from "~/theme";

function RadiusCircle({ lat, lon, radiusKm }) {
  const theme = useTheme();
  // Android reads a circle's strokeWidth as pixels.
  const strokeScale = Platform.OS === "android" ? PixelRatio.get() : 1;

  return (
    <Circle
      testID="map-circle"
      center={toNativePoint({ lat, lon })}
      radius={radiusKm * 1000}
      fillColor={theme.map.circleFill}
      strokeColor={theme.map.circleStroke}
      strokeWidth={CIRCLE_STROKE_WIDTH_DP * strokeScale}
      zIndex={1}
    />
  );
}

export default memo(RadiusCircle);
