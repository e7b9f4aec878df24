import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "~/theme";

/** Grows once, on mount. Reanimated skips that when motion is reduced. */
export default function Bar({ heightDp, color }) {
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withTiming(1));
  }, [scale]);

  return (
    <Animated.View
      style={[
        styles.bar,
        { height: heightDp, backgroundColor: colors[color] },
        growthStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 6, borderRadius: 7, transformOrigin: "bottom" },
});
