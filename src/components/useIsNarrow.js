import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_REGULAR_WIDTH_DP = 360;

/** True on the smallest phones, where decoration gives way to text. */
export default function useIsNarrow() {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH_DP;
}
