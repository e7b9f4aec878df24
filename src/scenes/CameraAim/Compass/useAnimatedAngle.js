import { useEffect, useRef } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";

import { getTurnDeg } from "~/lib/aim/angles";
import { SAMPLE_INTERVAL_MS } from "~/lib/aim/smoothPose";

// Longer than a sample, so that consecutive samples join into one movement.
const TIMING = { duration: 1.5 * SAMPLE_INTERVAL_MS, easing: Easing.linear };

/**
 * Returns a shared value that follows `angleDeg` by the shorter rotation. It is
 * not wrapped: 359 and then 1 animates to 361.
 */
export default function useAnimatedAngle(angleDeg) {
  const unwrappedDeg = useRef(angleDeg);
  const animatedDeg = useSharedValue(angleDeg);

  useEffect(() => {
    unwrappedDeg.current += getTurnDeg(unwrappedDeg.current, angleDeg);
    animatedDeg.set(withTiming(unwrappedDeg.current, TIMING));
  }, [angleDeg, animatedDeg]);

  return animatedDeg;
}
