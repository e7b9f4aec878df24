import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import Text from "~/components/Text";
import { formatDirection } from "~/i18n/formatNumbers";

/** A letter that moves with the dial and stays upright. */
export default function CardinalLabel({
  bearingDeg,
  radiusDp,
  animatedHeadingDeg,
}) {
  const position = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${bearingDeg}deg` },
      { translateY: -radiusDp },
      { rotate: `${animatedHeadingDeg.get() - bearingDeg}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.label, position]}>
      <Text
        variant="labelLarge"
        color={bearingDeg === 0 ? "onSurface" : "onSurfaceVariant"}
        allowFontScaling={false}
      >
        {formatDirection(bearingDeg)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ label: { position: "absolute" } });
