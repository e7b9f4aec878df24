import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";

import { defineStyles } from "~/theme";

import SystemBars from "./SystemBars";
import createFakeStore from "../fakes/createFakeStore";

const PHONE_SIZE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MARGIN_DP = 20;

const useFakeFrameStore = createFakeStore("frame", {
  /** Whether a window of phone width also has the system bars. */
  hasInsets: false,
});

/**
 * Sizes `children` as a phone when `hasBezel`, and as the window otherwise. In
 * a browser, SafeAreaProvider measures only the window, hence the contexts.
 */
export default function PhoneFrame({ hasBezel, children }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const hasInsets = useFakeFrameStore((state) => state.hasInsets) || hasBezel;

  const width = hasBezel ? PHONE_SIZE.width : windowSize.width;
  const height = hasBezel
    ? Math.min(PHONE_SIZE.height, windowSize.height - 2 * MARGIN_DP)
    : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <View
      testID="phone"
      style={[styles.screen, hasBezel && styles.bezel, { width, height }]}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={hasInsets ? PHONE_INSETS : NO_INSETS}>
          {children}
          {hasInsets && <SystemBars />}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // Unlike "hidden", "clip" does not scroll to a focused control in a sheet.
  screen: { overflow: "clip", backgroundColor: colors.background },
  bezel: {
    alignSelf: "center",
    marginHorizontal: 32,
    borderRadius: 44,
    boxShadow: `0 0 0 6px ${colors.outlineVariant}, 0 12px 48px ${colors.shadow}`,
  },
}));
