import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_REGULAR_WIDTH_DP = 330;

/** True on small phones and with large text, where decoration gives way to text. */
export default function useIsNarrow() {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().width / fontScale < MIN_REGULAR_WIDTH_DP;
}
