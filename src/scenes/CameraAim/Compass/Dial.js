import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getTurnDeg } from "~/lib/aim/angles";

import CardinalLabel from "./CardinalLabel";
import DialFace from "./DialFace";
import useAnimatedAngle from "./useAnimatedAngle";

const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
const LABEL_RADIUS_FRACTION = 0.74;
// A letter closer than this to the needle would overlap it.
const MIN_LABEL_OFFSET_DEG = 9;

/** The rose and its needle at `bearingDeg`, turned so that `headingDeg` is up. */
export default function Dial({ sizeDp, bearingDeg, headingDeg, isOnTarget }) {
  const animatedHeadingDeg = useAnimatedAngle(headingDeg);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-animatedHeadingDeg.get()}deg` }],
  }));
  const labelBearingsDeg = CARDINAL_BEARINGS_DEG.filter(
    (labelDeg) =>
      Math.abs(getTurnDeg(labelDeg, bearingDeg)) >= MIN_LABEL_OFFSET_DEG,
  );

  return (
    <Animated.View
      testID="compass-dial"
      style={[styles.dial, { width: sizeDp, height: sizeDp }, rotation]}
    >
      <View style={StyleSheet.absoluteFill}>
        <DialFace bearingDeg={bearingDeg} isOnTarget={isOnTarget} />
      </View>
      {labelBearingsDeg.map((labelDeg) => (
        <CardinalLabel
          key={labelDeg}
          bearingDeg={labelDeg}
          radiusDp={(sizeDp / 2) * LABEL_RADIUS_FRACTION}
          animatedHeadingDeg={animatedHeadingDeg}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
});
