import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import Caption from "~/components/Caption";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { t } from "~/i18n";
import {
  formatBearing,
  formatDirection,
  formatSpokenDirection,
} from "~/i18n/formatNumbers";

import Dial from "./Dial";

const WIDTH_FRACTION = 0.8;
const HEIGHT_FRACTION = 0.37;
const POINTER_SIZE_DP = 16;
const MIN_LARGE_FIGURE_DIAL_DP = 260;
// Larger text does not fit the hub, so the figure moves below the dial.
const MAX_HUB_FONT_SCALE = 1.15;

/** The live compass. Without a `pose` it is dimmed, with north at the top. */
export default function Compass({ bearingDeg, pose, isOnTarget }) {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const sizeDp = Math.min(width * WIDTH_FRACTION, height * HEIGHT_FRACTION);
  const isLarge = sizeDp >= MIN_LARGE_FIGURE_DIAL_DP;

  return (
    <View
      accessible
      role="img"
      aria-label={t("cameraAim.bearing.spoken", {
        bearing: formatBearing(bearingDeg),
        direction: formatSpokenDirection(bearingDeg),
      })}
      style={styles.compass}
    >
      <Icon
        name="triangle-down"
        size={POINTER_SIZE_DP}
        color="primary"
        style={styles.pointer}
      />
      <View style={!pose && styles.dimmed}>
        <Dial
          sizeDp={sizeDp}
          bearingDeg={bearingDeg}
          headingDeg={pose?.headingDeg ?? 0}
          isOnTarget={isOnTarget}
        />
      </View>
      <View style={fontScale <= MAX_HUB_FONT_SCALE && styles.hub}>
        <Text variant={isLarge ? "displayLarge" : "displaySmall"} isCentered>
          {formatBearing(bearingDeg)}
        </Text>
        <Caption isCentered>
          {t("cameraAim.bearing.reference", {
            direction: formatDirection(bearingDeg),
          })}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated dial must not enlarge the scrolling area.
  compass: { alignItems: "center", overflow: "hidden" },
  pointer: { lineHeight: POINTER_SIZE_DP },
  dimmed: { opacity: 0.4 },
  hub: {
    ...StyleSheet.absoluteFillObject,
    top: POINTER_SIZE_DP,
    justifyContent: "center",
  },
});
