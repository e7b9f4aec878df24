import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { defineStyles } from "~/theme";

const THUMB_TRAVEL_DP = 20;

/** The track and thumb of a switch. The enclosing control has the role. */
export default function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: 150 }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: "center",
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: 5,
    borderRadius: 12,
    backgroundColor: colors.outline,
  },
  thumbOn: {
    width: 24,
    height: 24,
    marginLeft: 2,
    backgroundColor: colors.switchThumb,
  },
}));
