import Svg, { Circle, Line, Path } from "react-native-svg";

import { toRadians } from "~/lib/aim/angles";
import { useTheme } from "~/theme";

const WIDTH_DP = 112;
const HEIGHT_DP = 60;
const MARGIN_DP = 6;
const MAX_RUN_DP = WIDTH_DP - 2 * MARGIN_DP;
const MAX_RISE_DP = HEIGHT_DP - 2 * MARGIN_DP;
// The observer is at the origin, in the bottom left corner.
const VIEW_BOX = `${-MARGIN_DP} ${MARGIN_DP - HEIGHT_DP} ${WIDTH_DP} ${HEIGHT_DP}`;
// The lowest ray that the bottom margin holds.
const MIN_ELEVATION_DEG = -3;

/** Returns the end of the longest ray at `elevationDeg` that fits the diagram. */
function getRay(elevationDeg) {
  const angleRad = toRadians(Math.max(elevationDeg, MIN_ELEVATION_DEG));
  const length = Math.min(
    MAX_RUN_DP,
    MAX_RISE_DP / Math.abs(Math.sin(angleRad)),
  );
  return {
    x: length * Math.cos(angleRad),
    y: -length * Math.sin(angleRad),
    length,
  };
}

/** A side view: a solid ray to the target and a dashed one for a raised phone. */
export default function TiltDiagram({ tiltDeg, pose }) {
  const { colors } = useTheme();
  const { x, y, length } = getRay(tiltDeg);
  const phoneRay = pose?.isRaised && getRay(pose.elevationDeg);

  return (
    <Svg width={WIDTH_DP} height={HEIGHT_DP} viewBox={VIEW_BOX}>
      <Path
        d={`M0 0 H${length} A${length} ${length} 0 0 0 ${x} ${y} Z`}
        fill={colors.surfaceVariant}
      />
      <Line x2={MAX_RUN_DP + MARGIN_DP} stroke={colors.outline} />
      <Line
        x2={x}
        y2={y}
        stroke={colors.warning}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {phoneRay && (
        <Line
          x2={phoneRay.x}
          y2={phoneRay.y}
          stroke={colors.primary}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
      )}
      <Circle cx={x} cy={y} r={5} fill={colors.warning} />
    </Svg>
  );
}
