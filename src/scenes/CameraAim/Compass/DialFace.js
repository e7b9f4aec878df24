import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { toRadians } from "~/lib/aim/angles";
import { useTheme } from "~/theme";

// The dial has a radius of 100, with its centre at the origin and north up.
const TICK_OUTER_RADIUS = 95;
const HUB_RADIUS = 50;
const NEEDLE_PATH = "M0 -95 L9 -45 H-9 Z";

function buildTicksPath(stepDeg, length) {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const angleRad = toRadians(index * stepDeg);
    const formatPoint = (radius) =>
      `${(radius * Math.sin(angleRad)).toFixed(2)} ${(radius * Math.cos(angleRad)).toFixed(2)}`;
    return `M${formatPoint(TICK_OUTER_RADIUS)} L${formatPoint(TICK_OUTER_RADIUS - length)}`;
  }).join(" ");
}

const MINOR_TICKS_PATH = buildTicksPath(5, 4);
const MAJOR_TICKS_PATH = buildTicksPath(30, 9);

function DialFace({ bearingDeg, isOnTarget }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle
        r={98.5}
        fill={colors.surface}
        stroke={isOnTarget ? colors.primary : colors.outlineVariant}
        strokeWidth={isOnTarget ? 2.5 : 0.75}
      />
      <Path d={MINOR_TICKS_PATH} stroke={colors.outline} strokeWidth={0.5} />
      <Path
        d={MAJOR_TICKS_PATH}
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.4}
      />
      <Path
        d={NEEDLE_PATH}
        fill={colors.warning}
        transform={`rotate(${bearingDeg.toFixed(2)})`}
      />
      <Circle
        r={HUB_RADIUS}
        fill={isOnTarget ? colors.primaryContainer : colors.surfaceVariant}
        stroke={isOnTarget ? colors.primary : colors.outlineVariant}
        strokeWidth={0.75}
      />
    </Svg>
  );
}

export default memo(DialFace);
